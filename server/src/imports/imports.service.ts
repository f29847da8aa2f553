import { Injectable } from '@nestjs/common';
import {
  countAmountChanges,
  countExistingParts,
  insertMissingParts,
  updateAmounts,
} from '../catalog/inventory/part-imports.repository.js';
import { requireLocationInScope, type Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { lockVehicleHistory } from '../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../customers/reminders/due-check.service.js';
import { lockOwnVehicle } from '../customers/vehicles/own-vehicle-access.js';
import { insertRecordReadings } from '../customers/vehicles/vehicle-imports.repository.js';
import { requireOwnVehicle } from '../customers/vehicles/vehicles.repository.js';
import { getGarageCurrency } from '../garages/garages.repository.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import { findNewestCurrency } from '../service-history/history.repository.js';
import {
  countMissingLogEntries,
  insertMissingLogEntries,
} from '../service-history/log-entry-imports.repository.js';
import { DEFAULT_CURRENCY } from '../service-history/log-entry-rules.js';
import { ImportExecutor } from './import-executor.service.js';
import type { ImportResult, LogImportQuery, PartImportQuery } from './imports.schemas.js';

/** Idempotent: inserts missing records, and changes existing ones only on request. */
@Injectable()
export class ImportsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly importExecutor: ImportExecutor,
    private readonly dueCheckService: DueCheckService,
  ) {}

  async importParts(staff: Staff, content: Buffer, query: PartImportQuery): Promise<ImportResult> {
    requireLocationInScope(staff, query.locationId);
    const locations = await listLocationsById(this.database, staff.locationIds);
    const currency = await getGarageCurrency(this.database, staff.garageId);
    const { report, parts } = await this.importExecutor.runTask(
      'parsePartFile',
      content,
      query,
      locations,
      currency,
    );
    const updates = query.shouldUpdateExisting ? parts : [];
    const counts = query.dryRun
      ? {
          createdCount: parts.length - (await countExistingParts(this.database, parts)),
          updatedCount: await countAmountChanges(this.database, updates),
        }
      : await this.database.runBulkTransaction(staff, async (client) => {
          await publishChange(client, 'part', query.locationId, [
            ...new Set(parts.map((part) => part.locationId)),
          ]);
          const changes = await updateAmounts(client, updates);
          await recordChange(
            client,
            ...changes.map(({ name, ...amounts }) => ({
              entity: 'part' as const,
              subject: name,
              ...amounts,
            })),
          );
          const now = this.clock.getCurrentTime();
          const rowCount = await insertMissingParts(client, parts, staff.name, now);
          if (rowCount > 0) {
            await recordChange(client, { entity: 'part_import', after: { rowCount } });
          }
          return { createdCount: rowCount, updatedCount: changes.length };
        });
    const existingCount = parts.length - counts.createdCount - counts.updatedCount;
    return { ...report, ...counts, existingCount };
  }

  async importLogEntries(
    userId: string,
    vehicleId: string,
    content: Buffer,
    query: LogImportQuery,
  ): Promise<ImportResult> {
    const vehicle = await requireOwnVehicle(this.database, userId, vehicleId);
    const currency =
      (await findNewestCurrency(this.database, vehicleId)) ?? query.currency ?? DEFAULT_CURRENCY;
    const { report, entries } = await this.importExecutor.runTask(
      'parseLogFile',
      content,
      { ...query, currency },
      vehicle.odometerUnit,
      this.clock.getCurrentTime(),
    );
    const createdCount = query.dryRun
      ? await countMissingLogEntries(this.database, vehicleId, entries)
      : await this.database.runBulkTransaction({ userId }, async (client) => {
          await lockOwnVehicle(client, userId, vehicleId);
          await lockVehicleHistory(client, vehicleId);
          const records = await insertMissingLogEntries(client, vehicleId, entries);
          const readTimesByDate = new Map(entries.map(({ date, readAt }) => [date, readAt]));
          await insertRecordReadings(
            client,
            records.map(({ id, date }) => ({ id, readAt: readTimesByDate.get(date) })),
          );
          await this.dueCheckService.checkVehicle(client, vehicleId);
          return records.length;
        });
    return { ...report, createdCount, existingCount: entries.length - createdCount };
  }
}
