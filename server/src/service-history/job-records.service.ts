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
import { createSchedule } from '../customers/reminders/reminder-rules.js';
import {
  deleteRecordReminder,
  findRecordReminder,
  upsertReminder,
} from '../customers/reminders/reminders.repository.js';
import type {
  NextServiceInput,
  ServicePlan,
  ServicePlanUpdate,
} from '../customers/reminders/reminders.schemas.js';
import {
  calculateNextService,
  DEFAULT_REMINDER_TITLE,
  findRetainedReminder,
  getIntervalDistance,
} from '../customers/reminders/service-interval-rules.js';
import {
  findIntervalServiceName,
  getIntervalSources,
} from '../customers/reminders/service-intervals.repository.js';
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

/** The service record and next-service reminder of a delivered job. */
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
    const { retainedReminder } = await this.loadServicePlan(client, job);
    const hasLimits = nextService?.dueDate !== undefined || nextService?.dueOdometer !== undefined;
    await this.saveNextService(
      client,
      job,
      record,
      retainedReminder && !hasLimits ? null : nextService,
    );
  }

  /** `job` must be locked. The due check clears `is_superseded` on the previous reminder. */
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
      await this.saveNextService(client, job, record, update.nextService);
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
    const defaults = calculateNextService(sources, date, odometer);
    return {
      odometer,
      defaultDueDate: defaults.dueDate,
      defaultDistance: getIntervalDistance(sources),
      retainedReminder: findRetainedReminder(sources, defaults),
      nextService: (record && (await findRecordReminder(client, record.id))) ?? null,
    };
  }

  private async saveNextService(
    client: DatabaseClient,
    job: CheckedInJob,
    record: StoredRecord,
    nextService: NextServiceInput | null,
  ): Promise<void> {
    if (nextService) {
      const plan = await this.loadServicePlan(client, job);
      const defaultOdometer = plan.defaultDistance && plan.odometer + plan.defaultDistance;
      const { dueDate = plan.defaultDueDate, dueOdometer = defaultOdometer } = nextService;
      await upsertReminder(client, {
        ...createSchedule({ dueDate, dueOdometer }, await getJobTimeZone(client, job)),
        vehicleId: job.vehicleId,
        serviceRecordId: record.id,
        title: (await findIntervalServiceName(client, job.id)) ?? DEFAULT_REMINDER_TITLE,
        odometerUnit: job.odometerUnit,
      });
    } else {
      await deleteRecordReminder(client, record.id);
    }
    await this.checkJobVehicle(client, job);
  }

  private async checkJobVehicle(client: DatabaseClient, job: CheckedInJob): Promise<void> {
    await this.dueCheckService.checkVehicle(client, job.vehicleId);
    // The due check cannot report a customer whose due reminder was deleted.
    await publishChange(client, 'customer', job.customerId, [job.garageId]);
  }
}
