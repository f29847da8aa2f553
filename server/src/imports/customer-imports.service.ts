import { Injectable, type OnModuleInit } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../common/tasks/tasks.repository.js';
import {
  discardCachedPlans,
  getCustomerIdentitiesJson,
  insertMissingCustomers,
  listCandidateCustomerIds,
  lockCustomerImport,
  tryLockLinkedCustomers,
  refreshPlannerStatistics,
} from '../customers/customer-imports.repository.js';
import { LinkingService } from '../customers/linking/linking.service.js';
import { insertMissingVehicles } from '../customers/vehicles/vehicle-imports.repository.js';
import { listLocationsById } from '../garages/locations/locations.repository.js';
import type { CustomerFile, CustomerImportOptions } from './customer-parser.js';
import { ImportExecutor } from './import-executor.service.js';
import type { GarageImportQuery, ImportResult } from './imports.schemas.js';
import { deserializeBatches } from './record-batches.js';

const ANALYZE_TASK_NAME = 'analyze_imported_customers';
const MIN_ANALYZE_ROW_COUNT = 1000;
/** Reading a file of this size twice takes less time than loading a large garage's customers. */
export const MAX_SMALL_FILE_BYTES = 16 * 1024;

type CreatedCounts = Pick<ImportResult, 'createdCount' | 'createdVehicleCount'>;

async function insertMissingRecords(
  client: DatabaseClient,
  garageId: string,
  { newCustomers, newVehicles }: CustomerFile,
  now: Date,
): Promise<CreatedCounts> {
  const createdIds = new Set<string>();
  for (const customersJson of newCustomers.batches) {
    for (const { id } of await insertMissingCustomers(client, garageId, customersJson)) {
      createdIds.add(id);
    }
  }
  await discardCachedPlans(client);
  let createdVehicleCount = 0;
  for (const vehicles of deserializeBatches(newVehicles)) {
    createdVehicleCount += await insertMissingVehicles(client, garageId, vehicles, createdIds, now);
  }
  return { createdCount: createdIds.size, createdVehicleCount };
}

/** Idempotent: inserts missing records, and leaves existing ones unchanged. */
@Injectable()
export class CustomerImportsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly importExecutor: ImportExecutor,
    private readonly linkingService: LinkingService,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerTask(ANALYZE_TASK_NAME, () => refreshPlannerStatistics(this.database));
  }

  async importCustomers(
    staff: Staff,
    content: Buffer,
    query: GarageImportQuery,
  ): Promise<ImportResult> {
    const locationId = requireLocationInScope(staff, query.locationId);
    const [location] = await listLocationsById(this.database, [locationId]);
    const { countryCode } = requireFound(location, 'location', { locationId });
    const { garageId } = staff;
    const importTable = async (client: DatabaseClient): Promise<ImportResult> => {
      const file = await this.parseFile(client, garageId, content, { ...query, countryCode });
      const counts = query.dryRun
        ? {
            createdCount: file.newCustomers.recordCount,
            createdVehicleCount: file.newVehicles.recordCount,
          }
        : await this.storeFile(client, garageId, file);
      const existingCount = file.customerIds.length - counts.createdCount;
      return { ...file.report, ...counts, existingCount };
    };
    return query.dryRun
      ? importTable(this.database)
      : this.database.runBulkTransaction(staff, async (client) => {
          await lockCustomerImport(client, garageId);
          return importTable(client);
        });
  }

  private async parseFile(
    client: DatabaseClient,
    garageId: string,
    content: Buffer,
    options: CustomerImportOptions,
  ): Promise<CustomerFile> {
    const now = this.clock.getCurrentTime();
    let customerIds: string[] | undefined;
    if (content.length <= MAX_SMALL_FILE_BYTES) {
      const keys = await this.importExecutor.runTask('readCustomerKeys', content, options, now);
      customerIds = await listCandidateCustomerIds(client, garageId, keys);
    }
    const identitiesJson = await getCustomerIdentitiesJson(client, garageId, customerIds);
    return this.importExecutor.runTask('parseCustomerFile', content, options, identitiesJson, now);
  }

  private async storeFile(
    client: DatabaseClient,
    garageId: string,
    file: CustomerFile,
  ): Promise<CreatedCounts> {
    const counts = await insertMissingRecords(client, garageId, file, this.clock.getCurrentTime());
    const { customerIds, phones } = file;
    await this.linkingService.linkCustomersByPhone(client, phones);
    await this.linkingService.linkVehicles(
      client,
      await tryLockLinkedCustomers(client, customerIds),
    );
    await publishChange(client, 'customer', garageId, [garageId]);
    const { createdCount: rowCount, createdVehicleCount: vehicleCount = 0 } = counts;
    if (rowCount + vehicleCount > 0) {
      await recordChange(client, { entity: 'customer_import', after: { rowCount, vehicleCount } });
    }
    if (rowCount + vehicleCount >= MIN_ANALYZE_ROW_COUNT) {
      await enqueueTasks(client, ANALYZE_TASK_NAME, [garageId]);
    }
    return counts;
  }
}
