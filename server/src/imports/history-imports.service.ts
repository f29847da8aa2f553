import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { getCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { isConstraintViolation } from '../common/errors/unique-violation.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { lockCustomerImport } from '../customers/customer-imports.repository.js';
import { getGarageCurrency } from '../garages/garages.repository.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import {
  countMissingServices,
  insertMissingServices,
  listImportTargets,
} from '../service-history/garage-history/imported-services.repository.js';
import { ImportExecutor } from './import-executor.service.js';
import type { GarageImportQuery, ImportResult } from './imports.schemas.js';

/** Idempotent: inserts missing entries, and leaves existing ones unchanged. */
@Injectable()
export class HistoryImportsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly importExecutor: ImportExecutor,
  ) {}

  async importHistory(
    staff: Staff,
    content: Buffer,
    query: GarageImportQuery,
  ): Promise<ImportResult> {
    try {
      return await this.importFile(staff, content, query);
    } catch (error) {
      if (!isConstraintViolation(error, 'imported_services_vehicle_id_fkey')) {
        throw error;
      }
      // A matched vehicle was deleted or merged meanwhile, so the rows are matched again.
      return this.importHistory(staff, content, query);
    }
  }

  private async importFile(
    staff: Staff,
    content: Buffer,
    query: GarageImportQuery,
  ): Promise<ImportResult> {
    const { garageId } = staff;
    const locationId = requireLocationInScope(staff, query.locationId);
    const [location] = await listLocationsById(this.database, [locationId]);
    const { timeZone } = requireFound(location, 'location', { locationId });
    const currency = await getGarageCurrency(this.database, garageId);
    const { report, services } = await this.importExecutor.runTask(
      'parseHistoryFile',
      content,
      query,
      {
        vehicles: await listImportTargets(this.database, garageId),
        currency,
        today: getCalendarDate(this.clock.getCurrentTime(), timeZone),
      },
    );
    const createdCount = query.dryRun
      ? await countMissingServices(this.database, services)
      : await this.database.runBulkTransaction(staff, async (client) => {
          await lockCustomerImport(client, garageId);
          const rowCount = await insertMissingServices(client, services, locationId, currency);
          if (rowCount > 0) {
            await recordChange(client, { entity: 'history_import', after: { rowCount } });
            await publishChange(client, 'customer', garageId, [garageId]);
          }
          return rowCount;
        });
    return { ...report, createdCount, existingCount: services.length - createdCount };
  }
}
