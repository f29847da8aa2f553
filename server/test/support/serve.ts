// Serves the API on a temporary database, for the app's tests and the browser tests.
// `--demo-data` seeds the database, and serves the demo logins at /dev/logins.
// `--released-data` migrates the fixture of release 1.0.0, and sets the clock to its recording time.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createDevApp } from '../../dev/create-dev-app.js';
import { createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demo-data/accounts.js';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data.js';
import { RELEASED_RECORDS, restoreReleasedData } from '../released-format/restore-released-data.js';
import { disableCronSchedules } from './cron-schedules.js';
import { createMediaDirectory } from './media-directory.js';
import { createTestDatabase, migrateTestDatabase } from './test-database.js';

const hasDemoData = process.argv.includes('--demo-data');
const hasReleasedData = process.argv.includes('--released-data');
const databaseName = `baylight_test_${randomUUID()}`;
const databaseUrl = createDatabaseUrl(databaseName);
await createTestDatabase(databaseName);
const mediaDirectory = await createMediaDirectory();
try {
  if (hasReleasedData) {
    await restoreReleasedData(databaseUrl, mediaDirectory);
  }
  await migrateTestDatabase(databaseUrl);
  if (hasDemoData) {
    await seedDemoData(databaseUrl, { mediaDirectory });
  }
  const { app, clock } = await createDevApp(databaseUrl, { mediaDirectory });
  disableCronSchedules(app);
  if (hasReleasedData) {
    clock.setTime(RELEASED_RECORDS.recordedAt);
  }
  if (hasDemoData) {
    app.use('/dev/logins', (_request, response) =>
      response.json({ accounts: DEMO_ACCOUNTS, password: DEMO_PASSWORD }),
    );
  }
  // A Jest worker blocks its event loop while it loads modules, and would then send a request on a
  // socket that the 5 s default has closed.
  app.getHttpServer().keepAliveTimeout = 0;
  await app.listen(Number(process.env.PORT ?? 0), '127.0.0.1');
  console.log(await app.getUrl());
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.close();
} finally {
  await dropDatabase(databaseName);
  await rm(mediaDirectory, { recursive: true });
}
