import { createDatabase, createDatabaseUrl } from '../../dev/databases.js';
import { connectDatabase, type Database } from '../../src/common/database/database.js';
import { migrateSchema } from '../../src/common/database/migrate-schema.js';
import { MIGRATIONS_TABLE } from '../../src/common/database/migration-status.js';
import { insertLocalities } from '../../src/common/geocoding/localities.repository.js';
import { loadTimeZones } from '../../src/common/time-zones/time-zones.repository.js';

const REFERENCE_TABLE_NAMES = [MIGRATIONS_TABLE, 'time_zones', 'localities', 'locality_names'];

const TORONTO = {
  town: 'Toronto',
  postcode: null,
  region: 'Ontario',
  countryCode: 'CA',
  lat: 43.7,
  lng: -79.42,
  timeZone: 'America/Toronto',
  population: 2_600_000,
};

/** Creates a database whose commits do not wait for fsync. */
export async function createTestDatabase(databaseName: string, templateName?: string) {
  await createDatabase(databaseName, templateName);
  const database = connectDatabase(createDatabaseUrl('postgres'));
  await database.executeStatement(`ALTER DATABASE "${databaseName}" SET synchronous_commit = off`);
  await database.pool.end();
}

/** Like `migrateDatabase`, with one town instead of the 244,000 bundled localities. */
export async function migrateTestDatabase(databaseUrl: string) {
  await migrateSchema(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await loadTimeZones(database);
  await insertLocalities(database, [TORONTO]);
  await database.pool.end();
}

/**
 * Empties every table that `migrateTestDatabase` leaves empty. One statement deletes them all, because
 * foreign keys are checked at its end. `TRUNCATE` is slower: it recreates each table's files.
 */
export async function deleteRecords(database: Database) {
  const { deletionList } = await database.queryRow<{ deletionList: string }>(
    `SELECT string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ')
       AS deletion_list
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [REFERENCE_TABLE_NAMES],
  );
  await database.executeStatement(`WITH ${deletionList} SELECT`);
}
