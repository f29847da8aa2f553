import { migrateDatabase } from '../src/migrate-database.js';
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases.js';
import { seedDemoData } from './demo-data/seed-demo-data.js';

await ensureDevDatabase().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use the PostgreSQL database (${error.message || error.code}). Start PostgreSQL, ` +
      'or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
  process.exit(1);
});
await migrateDatabase(DEV_DATABASE_URL);
await seedDemoData(DEV_DATABASE_URL);
