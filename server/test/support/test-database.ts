import { createDatabase, createDatabaseUrl } from '../../dev/databases.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { migrateSchema } from '../../src/common/database/migrate-schema.js';
import { insertLocalities } from '../../src/common/geocoding/localities.repository.js';
import { loadTimeZones } from '../../src/common/time-zones/time-zones.repository.js';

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
