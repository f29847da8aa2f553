import { Injectable } from '@nestjs/common';
import { min, subYears } from 'date-fns';
import { getCalendarDate, getInstant } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { FieldError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { sumDecimals } from '../common/money.js';
import { createPage, type Page } from '../common/pagination.js';
import { MediaSigner } from '../media/media-signer.service.js';
import { MediaService } from '../media/media.service.js';
import { lockVehicleHistory } from '../reminders/due-check.repository.js';
import { DueCheckService } from '../reminders/due-check.service.js';
import {
  insertRecordReading,
  updateRecordReading,
} from '../vehicles/odometer-readings.repository.js';
import { findOwnVehicle } from '../vehicles/vehicles.repository.js';
import {
  countVehicleRecords,
  findLogEntry,
  listRecordsAfter,
  listVehicleRecords,
} from './history.repository.js';
import {
  deleteServiceRecord,
  insertServiceRecord,
  updateServiceRecord,
} from './service-records.repository.js';
import type {
  HistorySummary,
  ServiceRecord,
  ServiceRecordInput,
  ServiceRecordQuery,
  ServiceRecordRow,
  ServiceRecordUpdate,
} from './service-records.schemas.js';

/** The zone in which each date begins first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** A vehicle's history as its owner sees it, and the owner's own log entries. */
@Injectable()
export class ServiceRecordsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly dueCheckService: DueCheckService,
    private readonly idempotencyService: IdempotencyService,
    private readonly mediaService: MediaService,
    private readonly mediaSigner: MediaSigner,
  ) {}

  async listRecords(
    userId: string,
    vehicleId: string,
    query: ServiceRecordQuery,
  ): Promise<Page<ServiceRecord>> {
    requireFound(await findOwnVehicle(this.database, userId, vehicleId), 'Vehicle');
    const records = await listVehicleRecords(this.database, vehicleId, query);
    const page = createPage(records, query.limit, ({ date, sequenceNumber }) => ({
      date,
      sequenceNumber,
    }));
    return { ...page, items: page.items.map((record) => this.signReceipt(record)) };
  }

  async getSummary(userId: string, vehicleId: string): Promise<HistorySummary> {
    requireFound(await findOwnVehicle(this.database, userId, vehicleId), 'Vehicle');
    const startDate = getCalendarDate(subYears(this.clock.getCurrentTime(), 1), 'UTC');
    const records = await listRecordsAfter(this.database, vehicleId, startDate);
    const currencies = [...new Set(records.map((record) => record.currency))].toSorted();
    return {
      ...(await countVehicleRecords(this.database, vehicleId)),
      annualCosts: currencies.map((currency) => ({
        currency,
        amount: sumDecimals(
          records.map((record) => (record.currency === currency ? record.cost : 0)),
        ),
      })),
    };
  }

  createLogEntry(
    userId: string,
    vehicleId: string,
    input: ServiceRecordInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<ServiceRecord> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const vehicle = requireFound(await findOwnVehicle(client, userId, vehicleId), 'Vehicle');
      await this.requireOwnReceipt(client, userId, input);
      const [newestRecord] = await listVehicleRecords(client, vehicleId, { limit: 1 });
      const record = await insertServiceRecord(client, {
        ...input,
        vehicleId,
        odometerUnit: vehicle.odometerUnit,
        currency: input.currency ?? newestRecord?.currency ?? 'USD',
      });
      await insertRecordReading(client, record, this.getReadingTime(input));
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.signReceipt(await this.getLogEntry(client, userId, record.id));
    });
  }

  updateLogEntry(
    userId: string,
    recordId: string,
    update: ServiceRecordUpdate,
  ): Promise<ServiceRecord> {
    return this.database.runTransaction(async (client) => {
      const { vehicleId } = await this.getLogEntry(client, userId, recordId);
      await lockVehicleHistory(client, vehicleId);
      const previousRecord = await this.getLogEntry(client, userId, recordId);
      await this.requireOwnReceipt(client, userId, update);
      const record = { ...previousRecord, ...update };
      const readAt = record.date === previousRecord.date ? null : this.getReadingTime(record);
      await updateServiceRecord(client, record);
      await updateRecordReading(client, record, readAt);
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return this.signReceipt(record);
    });
  }

  deleteLogEntry(userId: string, recordId: string): Promise<void> {
    return this.database.runTransaction(async (client) => {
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
    return requireFound(await findLogEntry(client, userId, recordId), 'Log entry');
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

  private signReceipt({ receiptMediaId, ...record }: ServiceRecordRow): ServiceRecord {
    const receipt = receiptMediaId ? this.mediaSigner.signMedia(receiptMediaId) : null;
    return { ...record, receipt };
  }

  /** An entry of an earlier day counts as read at the end of that day, and one of today as now. */
  private getReadingTime({ date, timeZone }: Pick<ServiceRecordInput, 'date' | 'timeZone'>): Date {
    const now = this.clock.getCurrentTime();
    const today = getCalendarDate(now, timeZone ?? EARLIEST_TIME_ZONE);
    if (date > today) {
      throw new FieldError('VALIDATION_FAILED', 'date', `Expected ${today} or earlier`);
    }
    return min([now, getInstant(date, '23:59', timeZone ?? 'UTC')]);
  }
}
