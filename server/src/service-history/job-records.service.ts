import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { getCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { lockVehicleHistory } from '../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../customers/reminders/due-check.service.js';
import {
  deleteNextService,
  listRecordReminders,
} from '../customers/reminders/next-service.repository.js';
import { createSchedule } from '../customers/reminders/reminder-rules.js';
import { upsertReminder } from '../customers/reminders/reminders.repository.js';
import type {
  NextServiceInput,
  ServicePlan,
  ServicePlanUpdate,
} from '../customers/reminders/reminders.schemas.js';
import {
  calculateDueLimits,
  findRetainedReminder,
  listDefaultReminders,
  listReminderIntervals,
  type ReminderInterval,
} from '../customers/reminders/service-interval-rules.js';
import { getIntervalSources } from '../customers/reminders/service-intervals.repository.js';
import { insertRecordReading } from '../customers/vehicles/odometer-readings.repository.js';
import { lockJob, requireJob } from '../jobs/job-access.js';
import { getJobTimeZone } from '../jobs/job-views.repository.js';
import { type CheckedInJob, publishJobChange } from '../jobs/jobs.repository.js';
import { rejectQuote } from '../jobs/quotes/quote-guards.js';
import {
  deleteServiceRecord,
  findJobRecord,
  insertServiceRecord,
  type StoredRecord,
} from './service-records.repository.js';

interface DeliveryInput extends Partial<ServicePlanUpdate> {
  odometer?: number;
}

interface JobReminderInput {
  interval: ReminderInterval;
  sortIndex: number;
  /** An absent limit takes the interval's. */
  limits?: NextServiceInput;
}

/** The service record and reminders of a delivered job. */
@Injectable()
export class JobRecordsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly dueCheckService: DueCheckService,
  ) {}

  /** `job` must be locked. */
  async recordDelivery(
    client: DatabaseClient,
    job: CheckedInJob,
    { odometer = job.odometerIn, nextService = {} }: DeliveryInput,
  ): Promise<void> {
    await lockVehicleHistory(client, job.vehicleId);
    const now = this.clock.getCurrentTime();
    const record = await insertServiceRecord(client, {
      vehicleId: job.vehicleId,
      jobId: job.id,
      date: getCalendarDate(now, await getJobTimeZone(client, job)),
      odometer,
      odometerUnit: job.odometerUnit,
    });
    await insertRecordReading(client, record, now);
    const sources = await getIntervalSources(client, job);
    const [interval, ...otherIntervals] = listReminderIntervals(sources);
    const hasLimits = nextService?.dueDate !== undefined || nextService?.dueOdometer !== undefined;
    if (nextService && (hasLimits || !findRetainedReminder(sources))) {
      await this.saveReminder(client, job, record, { interval, sortIndex: 0, limits: nextService });
    }
    for (const [index, otherInterval] of otherIntervals.entries()) {
      await this.saveReminder(client, job, record, {
        interval: otherInterval,
        sortIndex: index + 1,
      });
    }
    await this.checkJobVehicle(client, job);
  }

  /** `job` must be locked. The due check clears `is_superseded` on the replaced reminders. */
  async revertDelivery(client: DatabaseClient, job: CheckedInJob): Promise<void> {
    await lockVehicleHistory(client, job.vehicleId);
    const record = await findJobRecord(client, job.id);
    if (record) {
      await deleteServiceRecord(client, record.id);
      await this.checkJobVehicle(client, job);
    }
  }

  async getServicePlan(staff: Staff, jobId: string): Promise<ServicePlan> {
    const job = await requireJob(this.database, staff, jobId);
    rejectQuote(job);
    return this.loadServicePlan(this.database, job);
  }

  updateServicePlan(staff: Staff, jobId: string, update: ServicePlanUpdate): Promise<ServicePlan> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      rejectQuote(job);
      const record = await findJobRecord(client, jobId);
      if (!record) {
        throw new ApiError(
          'JOB_NOT_DELIVERED',
          `jobId ${jobId} at stage ${job.stage} has no service record`,
        );
      }
      await lockVehicleHistory(client, job.vehicleId);
      if (update.nextService) {
        const [interval] = listReminderIntervals(await getIntervalSources(client, job));
        await this.saveReminder(client, job, record, {
          interval,
          sortIndex: 0,
          limits: update.nextService,
        });
      } else {
        await deleteNextService(client, record.id);
      }
      await this.checkJobVehicle(client, job);
      await publishJobChange(client, job);
      return this.loadServicePlan(client, job);
    });
  }

  private async loadServicePlan(client: DatabaseClient, job: CheckedInJob): Promise<ServicePlan> {
    const record = await findJobRecord(client, job.id);
    const date =
      record?.date ??
      getCalendarDate(this.clock.getCurrentTime(), await getJobTimeZone(client, job));
    const odometer = record?.odometer ?? job.odometerIn;
    const sources = await getIntervalSources(client, job);
    const [interval] = listReminderIntervals(sources);
    const reminders = record ? await listRecordReminders(client, record.id) : [];
    return {
      odometer,
      defaultDueDate: calculateDueLimits(interval, date, odometer).dueDate,
      defaultDistance: interval.distance,
      serviceName: interval.serviceId === null ? null : interval.title,
      retainedReminder: findRetainedReminder(sources),
      nextService: reminders.find(({ sortIndex }) => sortIndex === 0) ?? null,
      otherReminders: record
        ? reminders.filter(({ sortIndex }) => sortIndex > 0)
        : listDefaultReminders(sources, date, odometer).slice(1),
    };
  }

  private async saveReminder(
    client: DatabaseClient,
    job: CheckedInJob,
    record: StoredRecord,
    { interval, sortIndex, limits = {} }: JobReminderInput,
  ): Promise<void> {
    const defaults = calculateDueLimits(interval, record.date, record.odometer ?? job.odometerIn);
    const { dueDate = defaults.dueDate, dueOdometer = defaults.dueOdometer } = limits;
    await upsertReminder(client, {
      ...interval,
      ...createSchedule({ dueDate, dueOdometer }, await getJobTimeZone(client, job)),
      vehicleId: job.vehicleId,
      serviceRecordId: record.id,
      sortIndex,
      odometerUnit: job.odometerUnit,
    });
  }

  private async checkJobVehicle(client: DatabaseClient, job: CheckedInJob): Promise<void> {
    await this.dueCheckService.checkVehicle(client, job.vehicleId);
    // The due check cannot report a customer whose due reminder was deleted.
    await publishChange(client, 'customer', job.customerId, [job.garageId]);
  }
}
