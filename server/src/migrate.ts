import { parseDatabaseUrl } from './common/config.js';
import { migrateDatabase } from './migrate-database.js';

await migrateDatabase(parseDatabaseUrl(process.env));
console.log('The database is up to date.');
