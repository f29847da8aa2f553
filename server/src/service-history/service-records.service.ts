import { Injectable } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { getCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { FieldError, requireFound } from '../common/errors/api-error.js';
import { MediaService } from '../common/media/media.service.js';
import { lockVehicleHistory } from '../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../customers/reminders/due-check.service.js';
import {
  deleteRecordReading,
  insertRecordReading,
  updateRecordReading,
} from '../customers/vehicles/odometer-readings.repository.js';
import { lockOwnVehicle } from '../customers/vehicles/own-vehicle-access.js';
import { validateAmount } from '../pricing/currency-rules.js';
import { findLogEntry, findNewestCurrency } from './history.repository.js';
import { HistoryService } from './history.service.js';
import { calculateReadingTime, DEFAULT_CURRENCY } from './log-entry-rules.js';
import {
  deleteServiceRecord,
  insertServiceRecord,
  updateServiceRecord,
} from './service-records.repository.js';
import type {
  ServiceRecord,
  ServiceRecordInput,
  ServiceRecordRow,
  ServiceRecordUpdate,
} from './service-records.schemas.js';

/** UTC+14, the largest offset. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Writes an owner's log entries. `HistoryService` reads them. */
@Injectable()
export class ServiceRecordsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly dueCheckService: DueCheckService,
    private readonly historyService: HistoryService,
    private readonly mediaService: MediaService,
  ) {}

  createLogEntry(
    actor: UserActor,
    vehicleId: string,
    input: ServiceRecordInput,
  ): Promise<ServiceRecord> {
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      const vehicle = await lockOwnVehicle(client, userId, vehicleId);
      await this.requireOwnReceipt(client, userId, input);
      const currency =
        input.currency ?? (await findNewestCurrency(client, vehicleId)) ?? DEFAULT_CURRENCY;
      validateAmount('cost', input.cost, currency);
      const record = await insertServiceRecord(client, {
        ...input,
        vehicleId,
        odometer: input.odometer ?? null,
        odometerUnit: vehicle.odometerUnit,
        currency,
      });
      await insertRecordReading(client, record, this.getReadingTime(input));
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.historyService.signReceipt(await this.getLogEntry(client, userId, record.id));
    });
  }

  updateLogEntry(
    userId: string,
    recordId: string,
    update: ServiceRecordUpdate,
  ): Promise<ServiceRecord> {
    return this.database.runTransaction({ userId }, async (client) => {
      const { vehicleId } = await this.getLogEntry(client, userId, recordId);
      await lockVehicleHistory(client, vehicleId);
      const previousRecord = await this.getLogEntry(client, userId, recordId);
      await this.requireOwnReceipt(client, userId, update);
      const record = { ...previousRecord, ...update };
      const storedCost =
        record.currency === previousRecord.currency ? previousRecord.cost : undefined;
      validateAmount('cost', record.cost, record.currency, storedCost);
      const readAt = record.date === previousRecord.date ? null : this.getReadingTime(record);
      await updateServiceRecord(client, record);
      if (record.odometer === null) {
        await deleteRecordReading(client, recordId);
      } else if (previousRecord.odometer === null) {
        await insertRecordReading(client, record, this.getReadingTime(record));
      } else {
        await updateRecordReading(client, record, readAt);
      }
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.historyService.signReceipt(record);
    });
  }

  deleteLogEntry(userId: string, recordId: string): Promise<void> {
    return this.database.runTransaction({ userId }, async (client) => {
      const { vehicleId } = await this.getLogEntry(client, userId, recordId);
      await lockVehicleHistory(client, vehicleId);
      await deleteServiceRecord(client, recordId);
      await this.dueCheckService.checkVehicle(client, vehicleId);
    });
  }

  private async getLogEntry(
    client: DatabaseClient,
    userId: string,
    recordId: string,
  ): Promise<ServiceRecordRow> {
    return requireFound(await findLogEntry(client, userId, recordId), 'log entry', { recordId });
  }

  private async requireOwnReceipt(
    client: DatabaseClient,
    userId: string,
    { receiptMediaId }: ServiceRecordUpdate,
  ): Promise<void> {
    if (receiptMediaId) {
      await this.mediaService.requireOwnMedia(client, userId, receiptMediaId);
    }
  }

  /** Rejects a future `date`. */
  private getReadingTime({ date, timeZone }: Pick<ServiceRecordInput, 'date' | 'timeZone'>): Date {
    const now = this.clock.getCurrentTime();
    const today = getCalendarDate(now, timeZone ?? EARLIEST_TIME_ZONE);
    if (date > today) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'date',
        `Expected ${today} or earlier, received ${date}`,
      );
    }
    return calculateReadingTime(date, timeZone ?? 'UTC', now);
  }
}
