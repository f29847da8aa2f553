import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../dev/databases.js';
import { createApiClient } from '../test/support/api-client.js';
import { useDeployment } from './support/deployment.js';
import { findFreePort } from './support/programs.js';

const deployment = useDeployment();

it('refuses a database without migrations', async () => {
  const databaseName = `baylight_test_${randomUUID()}`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const startup = deployment.startServer({ DATABASE_URL: createDatabaseUrl(databaseName) });

  await expect(startup).rejects.toThrow('npm run migrate');
});

it('refuses a media directory that is not writable', async () => {
  const filePath = join(deployment.directory, 'regular-file');
  await writeFile(filePath, '');

  const startup = deployment.startServer({ MEDIA_DIRECTORY: filePath });

  await expect(startup).rejects.toThrow('MEDIA_DIRECTORY');
});

it('serves the metrics on METRICS_PORT', async () => {
  const port = await findFreePort();
  await deployment.startServer({ METRICS_PORT: String(port) });

  const { text } = await createApiClient({ url: `http://127.0.0.1:${port}` })
    .get('/metrics')
    .expect(200);

  expect(text).toContain('baylight_failed_sends_total{channel="sms"} 0');
});
