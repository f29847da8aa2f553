import { connectDatabase } from './common/database/database.js';
import { migrateSchema } from './common/database/migrate-schema.js';
import { loadBundledLocalities } from './geocoding/bundled-localities.js';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await migrateSchema(databaseUrl);
  const database = connectDatabase(databaseUrl);
  try {
    await database.runTransaction(loadBundledLocalities);
  } finally {
    await database.pool.end();
  }
}
