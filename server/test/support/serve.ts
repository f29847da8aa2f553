// Serves the API on a temporary database, for the app's tests and the browser tests.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createDevApp } from '../../dev/create-dev-app.js';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/migrate-database.js';
import { createMediaDirectory } from './media-directory.js';

const databaseName = `baylight_test_${randomUUID()}`;
await createDatabase(databaseName);
const mediaDirectory = await createMediaDirectory();
try {
  await migrateDatabase(createDatabaseUrl(databaseName));
  const { app } = await createDevApp(createDatabaseUrl(databaseName), { mediaDirectory });
  await app.listen(Number(process.env.PORT ?? 0), '127.0.0.1');
  console.log(await app.getUrl());
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.close();
} finally {
  await dropDatabase(databaseName);
  await rm(mediaDirectory, { recursive: true });
}
