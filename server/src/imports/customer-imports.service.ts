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
  countExistingCustomers,
  insertMissingCustomers,
  lockCustomerImport,
  lockLinkedCustomersByPhone,
  refreshPlannerStatistics,
  updateContactDetails,
} from '../customers/customer-imports.repository.js';
import { LinkingService } from '../customers/linking/linking.service.js';
import {
  countExistingVehicles,
  type ImportedVehicle,
  insertMissingVehicles,
} from '../customers/vehicles/vehicle-imports.repository.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import { type CustomerFile, type CustomerRecord, openCustomerFile } from './customer-parser.js';
import type { GarageImportQuery, ImportResult } from './imports.schemas.js';

const READ_AHEAD_BATCH_COUNT = 2;
const MIN_ANALYZE_ROW_COUNT = 1000;

type CreatedCounts = Pick<ImportResult, 'createdCount' | 'createdVehicleCount'>;

function listVehicles(records: CustomerRecord[]): ImportedVehicle[] {
  return records.flatMap(({ vehicle }) => vehicle ?? []);
}

async function countMissingRecords(
  client: DatabaseClient,
  garageId: string,
  { parser, customersByPhone }: CustomerFile,
): Promise<CreatedCounts> {
  const vehicles = listVehicles(await parser.parseAllRows());
  const phones = [...customersByPhone.keys()];
  return {
    createdCount: phones.length - (await countExistingCustomers(client, garageId, phones)),
    createdVehicleCount:
      vehicles.length - (await countExistingVehicles(client, garageId, vehicles)),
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
  const createdPhones = new Set<string>();
  let createdVehicleCount = 0;
  let hasRefreshedStatistics = false;
  for await (const records of batches) {
    const customers = records.map(({ customer }) => customer);
    for (const { phone } of await insertMissingCustomers(client, garageId, customers)) {
      createdPhones.add(phone);
    }
    const vehicles = listVehicles(records).map((vehicle) =>
      createdPhones.has(vehicle.phone) ? vehicle : { ...vehicle, customerId: null },
    );
    createdVehicleCount += await insertMissingVehicles(client, garageId, vehicles, now);
    if (!hasRefreshedStatistics && createdVehicleCount >= MIN_ANALYZE_ROW_COUNT) {
      await refreshPlannerStatistics(client);
      hasRefreshedStatistics = true;
    }
  }
  const customers = [...mergedCustomers].filter(({ phone }) => createdPhones.has(phone));
  await updateContactDetails(client, garageId, customers);
  return { createdCount: createdPhones.size, createdVehicleCount };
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
    const file = await openCustomerFile(content, query, countryCode, this.clock.getCurrentTime());
    const counts = query.dryRun
      ? await countMissingRecords(this.database, staff.garageId, file)
      : await this.storeFile(staff, file);
    const existingCount = file.customersByPhone.size - counts.createdCount;
    return { ...file.parser.createReport(), ...counts, existingCount };
  }

  private storeFile(staff: Staff, file: CustomerFile): Promise<CreatedCounts> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      await lockCustomerImport(client, garageId);
      const counts = await insertMissingRecords(
        client,
        garageId,
        file,
        this.clock.getCurrentTime(),
      );
      const phones = [...file.customersByPhone.keys()];
      await this.linkingService.linkCustomersByPhone(client, phones);
      const linkedCustomerIds = await lockLinkedCustomersByPhone(client, garageId, phones);
      await this.linkingService.linkVehicles(client, linkedCustomerIds);
      await publishChange(client, 'customer', garageId, [garageId]);
      const { createdCount: rowCount, createdVehicleCount: vehicleCount = 0 } = counts;
      if (rowCount + vehicleCount > 0) {
        await recordChange(client, {
          entity: 'customer_import',
          after: { rowCount, vehicleCount },
        });
      }
      return counts;
    });
  }
}
