import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { lockVehicleHistory } from '../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../customers/reminders/due-check.service.js';
import {
  resetJobReminders,
  updateRecordReminder,
} from '../customers/reminders/next-service.repository.js';
import { findRecordReminder } from '../customers/reminders/reminders.repository.js';
import { getIntervalDistance } from '../customers/reminders/service-interval-rules.js';
import { getIntervalSources } from '../customers/reminders/service-intervals.repository.js';
import {
  updateDeliveryReading,
  updateIntakeReading,
} from '../customers/vehicles/job-readings.repository.js';
import type { CheckedInJob } from '../jobs/jobs.repository.js';
import { correctDueOdometer, correctRecord } from './record-correction-rules.js';
import { findJobRecord, updateJobRecord } from './service-records.repository.js';

/** Applies an edit of a job's vehicle or odometer to its readings, service record and reminder. */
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
      const reminder = await findRecordReminder(client, record.id);
      const dueOdometer = correctDueOdometer(
        reminder?.dueOdometer ?? null,
        {
          ...previousRecord,
          distance: getIntervalDistance(await getIntervalSources(client, previousJob)),
        },
        { ...record, distance: getIntervalDistance(await getIntervalSources(client, job)) },
      );
      await updateRecordReminder(client, record.id, { ...record, dueOdometer });
      if (job.vehicleId !== previousJob.vehicleId || job.customerId !== previousJob.customerId) {
        await resetJobReminders(client, [job.id]);
      }
    }
    for (const vehicleId of vehicleIds) {
      await this.dueCheckService.checkVehicle(client, vehicleId);
    }
  }
}
