import { Injectable } from '@nestjs/common';
import { subYears } from 'date-fns';
import { getCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { MediaSigner } from '../common/media/media-signer.service.js';
import { createPage, type Page } from '../common/pagination.js';
import { requireOwnVehicle } from '../customers/vehicles/vehicles.repository.js';
import { sumDecimals } from '../pricing/decimals.js';
import {
  countVehicleRecords,
  listOwnRecords,
  listRecordsAfter,
  listVehicleRecords,
} from './history.repository.js';
import type {
  HistorySummary,
  ServiceRecord,
  ServiceRecordQuery,
  ServiceRecordRow,
} from './service-records.schemas.js';

/** Reads an owner's service records: log entries, and the delivered jobs of every garage. */
@Injectable()
export class HistoryService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mediaSigner: MediaSigner,
  ) {}

  async listOwnRecords(userId: string, query: ServiceRecordQuery): Promise<Page<ServiceRecord>> {
    return this.createRecordPage(await listOwnRecords(this.database, userId, query), query.limit);
  }

  async listVehicleRecords(
    userId: string,
    vehicleId: string,
    query: ServiceRecordQuery,
  ): Promise<Page<ServiceRecord>> {
    await requireOwnVehicle(this.database, userId, vehicleId);
    const records = await listVehicleRecords(this.database, vehicleId, query);
    return this.createRecordPage(records, query.limit);
  }

  async getSummary(userId: string, vehicleId: string): Promise<HistorySummary> {
    await requireOwnVehicle(this.database, userId, vehicleId);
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

  signReceipt({ receiptMediaId, ...record }: ServiceRecordRow): ServiceRecord {
    const receipt = receiptMediaId ? this.mediaSigner.signMedia(receiptMediaId) : null;
    return { ...record, receipt };
  }

  private createRecordPage(
    records: (ServiceRecordRow & { sequenceNumber: number })[],
    limit: number,
  ): Page<ServiceRecord> {
    const page = createPage(records, limit, ({ date, sequenceNumber }) => ({
      date,
      sequenceNumber,
    }));
    return { ...page, items: page.items.map((record) => this.signReceipt(record)) };
  }
}
