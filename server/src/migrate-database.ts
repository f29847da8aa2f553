import { SYSTEM_ACTOR } from './common/access/actor.js';
import { connectDatabase } from './common/database/database.js';
import { migrateSchema } from './common/database/migrate-schema.js';
import { loadBundledLocalities } from './common/geocoding/bundled-localities.js';
import { loadTimeZones } from './common/time-zones/time-zones.repository.js';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await migrateSchema(databaseUrl);
  const database = connectDatabase(databaseUrl);
  try {
    await loadTimeZones(database);
    await database.runTransaction(SYSTEM_ACTOR, loadBundledLocalities);
  } finally {
    await database.pool.end();
  }
}
