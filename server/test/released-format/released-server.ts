import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll } from 'vitest';
import { createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { migrateSchema } from '../../src/common/database/migrate-schema.js';
import { createApiClient } from '../support/api-client.js';
import { createMediaDirectory } from '../support/media-directory.js';
import { createTestDatabase } from '../support/test-database.js';
import { startServer, stopSharedServer } from '../support/test-server.js';
import { RELEASED_RECORDS, restoreReleasedData } from './restore-released-data.js';

/**
 * Gives the test file a server on the migrated fixture, with its clock at the recording time.
 * Returns API clients that use the recorded sessions. The properties are set in `beforeAll`.
 * `setupSql` runs before the migration, for a released state that the fixture does not have.
 */
export function useReleasedServer(setupSql?) {
  const databaseName = `baylight_test_${randomUUID()}`;
  const databaseUrl = createDatabaseUrl(databaseName);
  const clients = {};
  let mediaDirectory;
  let server;
  beforeAll(async () => {
    await stopSharedServer();
    await createTestDatabase(databaseName);
    mediaDirectory = await createMediaDirectory();
    await restoreReleasedData(databaseUrl, mediaDirectory, setupSql);
    await migrateSchema(databaseUrl);
    server = await startServer(databaseUrl, { mediaDirectory });
    server.clock.setTime(RELEASED_RECORDS.recordedAt);
    clients.anonymous = createApiClient(server);
    for (const accountName of ['admin', 'mechanic', 'owner']) {
      clients[accountName] = createApiClient(server, RELEASED_RECORDS[accountName].sessionToken);
    }
  });
  afterAll(async () => {
    // A failed migration leaves `server` undefined.
    await server?.app.close();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  });
  return clients;
}
