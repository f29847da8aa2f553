import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { workerLogger } from '../tasks/worker-logger.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migration-status.js';

/** Applies the task queue's pending migrations, and at most `maxCount` of the application's. */
export async function migrateSchema(databaseUrl: string, maxCount = Infinity): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: workerLogger });
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: maxCount,
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
}
