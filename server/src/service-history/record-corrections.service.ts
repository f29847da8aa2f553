import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { lockVehicleHistory } from '../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../customers/reminders/due-check.service.js';
import {
  listRecordReminders,
  resetJobReminders,
  updateRecordReminder,
} from '../customers/reminders/next-service.repository.js';
import {
  listReminderIntervals,
  type ReminderInterval,
} from '../customers/reminders/service-interval-rules.js';
import { getIntervalSources } from '../customers/reminders/service-intervals.repository.js';
import {
  updateDeliveryReading,
  updateIntakeReading,
} from '../customers/vehicles/job-readings.repository.js';
import type { CheckedInJob } from '../jobs/jobs.repository.js';
import { correctDueOdometer, correctRecord } from './record-correction-rules.js';
import { findJobRecord, updateJobRecord } from './service-records.repository.js';

function findDistance(intervals: ReminderInterval[], serviceId: string | null): number | null {
  return intervals.find((interval) => interval.serviceId === serviceId)?.distance ?? null;
}

/** Applies an edit of a job's vehicle or odometer to its readings, service record and reminders. */
@Injectable()
export class RecordCorrectionsService {
  constructor(private readonly dueCheckService: DueCheckService) {}

  /** `job` is locked. */
  async correctJobRecords(
    client: DatabaseClient,
    previousJob: CheckedInJob,
    job: CheckedInJob,
  ): Promise<void> {
    const vehicleIds = [...new Set([previousJob.vehicleId, job.vehicleId])].sort();
    for (const vehicleId of vehicleIds) {
      await lockVehicleHistory(client, vehicleId);
    }
    await updateIntakeReading(client, job);
    const previousRecord = await findJobRecord(client, job.id);
    if (previousRecord) {
      const record = correctRecord(previousRecord, previousJob, job);
      await updateJobRecord(client, record);
      await updateDeliveryReading(client, record);
      const previousIntervals = listReminderIntervals(
        await getIntervalSources(client, previousJob),
      );
      const intervals = listReminderIntervals(await getIntervalSources(client, job));
      for (const { id, serviceId, dueOdometer } of await listRecordReminders(client, record.id)) {
        const correctedOdometer = correctDueOdometer(
          dueOdometer,
          { ...previousRecord, distance: findDistance(previousIntervals, serviceId) },
          { ...record, distance: findDistance(intervals, serviceId) },
        );
        await updateRecordReminder(client, id, { ...record, dueOdometer: correctedOdometer });
      }
      if (job.vehicleId !== previousJob.vehicleId || job.customerId !== previousJob.customerId) {
        await resetJobReminders(client, [job.id]);
      }
    }
    for (const vehicleId of vehicleIds) {
      await this.dueCheckService.checkVehicle(client, vehicleId);
    }
  }
}
