import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import {
  insertMissingCustomers,
  listCustomerIdentities,
  lockCustomerImport,
  lockLinkedCustomers,
  refreshPlannerStatistics,
  updateContactDetails,
} from '../customers/customer-imports.repository.js';
import { LinkingService } from '../customers/linking/linking.service.js';
import {
  type ImportedVehicle,
  insertMissingVehicles,
} from '../customers/vehicles/vehicle-imports.repository.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import { type CustomerFile, type CustomerRecord, openCustomerFile } from './customer-parser.js';
import { readTable } from './import-table.js';
import type { GarageImportQuery, ImportResult } from './imports.schemas.js';
import { CUSTOMER_LAYOUT } from './table-layouts.js';

const READ_AHEAD_BATCH_COUNT = 2;
const MIN_ANALYZE_ROW_COUNT = 1000;

type CreatedCounts = Pick<ImportResult, 'createdCount' | 'createdVehicleCount'>;

function listVehicles(records: CustomerRecord[]): ImportedVehicle[] {
  return records.flatMap(({ vehicle }) => vehicle ?? []);
}

async function countMissingRecords({ parser }: CustomerFile): Promise<CreatedCounts> {
  const records = await parser.parseAllRows();
  return {
    createdCount: records.filter(({ customer }) => customer).length,
    createdVehicleCount: listVehicles(records).length,
  };
}

async function insertMissingRecords(
  client: DatabaseClient,
  garageId: string,
  { parser, mergedCustomers }: CustomerFile,
  now: Date,
): Promise<CreatedCounts> {
  // The stream parses the following batches while the database inserts the current one.
  const batches: AsyncIterable<CustomerRecord[]> = Readable.from(parser.parseBatches(), {
    highWaterMark: READ_AHEAD_BATCH_COUNT,
  });
  const createdIds = new Set<string>();
  let createdVehicleCount = 0;
  let hasRefreshedStatistics = false;
  for await (const records of batches) {
    const customers = records.flatMap(({ customer }) => customer ?? []);
    for (const { id } of await insertMissingCustomers(client, garageId, customers)) {
      createdIds.add(id);
    }
    const vehicles = listVehicles(records);
    createdVehicleCount += await insertMissingVehicles(client, garageId, vehicles, createdIds, now);
    if (!hasRefreshedStatistics && createdVehicleCount >= MIN_ANALYZE_ROW_COUNT) {
      await refreshPlannerStatistics(client);
      hasRefreshedStatistics = true;
    }
  }
  const customers = [...mergedCustomers].filter(({ id }) => createdIds.has(id));
  await updateContactDetails(client, garageId, customers);
  return { createdCount: createdIds.size, createdVehicleCount };
}

/** Idempotent: inserts missing records, and leaves existing ones unchanged. */
@Injectable()
export class CustomerImportsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly linkingService: LinkingService,
  ) {}

  async importCustomers(
    staff: Staff,
    content: Buffer,
    query: GarageImportQuery,
  ): Promise<ImportResult> {
    const locationId = requireLocationInScope(staff, query.locationId);
    const [location] = await listLocationsById(this.database, [locationId]);
    const { countryCode } = requireFound(location, 'location', { locationId });
    const { garageId } = staff;
    const table = await readTable(content, CUSTOMER_LAYOUT, query);
    const importTable = async (client: DatabaseClient): Promise<ImportResult> => {
      const existingCustomers = await listCustomerIdentities(client, garageId);
      const now = this.clock.getCurrentTime();
      const file = openCustomerFile(table, { ...query, countryCode }, existingCustomers, now);
      const counts = query.dryRun
        ? await countMissingRecords(file)
        : await this.storeFile(client, garageId, file);
      const existingCount = file.customers.size - counts.createdCount;
      return { ...file.parser.createReport(), ...counts, existingCount };
    };
    return query.dryRun
      ? importTable(this.database)
      : this.database.runTransaction(staff, async (client) => {
          await lockCustomerImport(client, garageId);
          return importTable(client);
        });
  }

  private async storeFile(
    client: DatabaseClient,
    garageId: string,
    file: CustomerFile,
  ): Promise<CreatedCounts> {
    const counts = await insertMissingRecords(client, garageId, file, this.clock.getCurrentTime());
    const customerIds = [...file.customers].map(({ id }) => id);
    const phones = [...file.customers].flatMap(({ phone }) => phone ?? []);
    await this.linkingService.linkCustomersByPhone(client, phones);
    await this.linkingService.linkVehicles(client, await lockLinkedCustomers(client, customerIds));
    await publishChange(client, 'customer', garageId, [garageId]);
    const { createdCount: rowCount, createdVehicleCount: vehicleCount = 0 } = counts;
    if (rowCount + vehicleCount > 0) {
      await recordChange(client, { entity: 'customer_import', after: { rowCount, vehicleCount } });
    }
    return counts;
  }
}
