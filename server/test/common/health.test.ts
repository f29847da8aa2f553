import { rename } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { Config } from '../../src/common/config.js';
import { createApiClient } from '../support/api-client.js';
import { useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer({ logLevel: 'silent' });

function requestHealth() {
  return createApiClient(server).get('/health');
}

function renameMigration(oldName, newName) {
  return server.database.executeStatement('UPDATE migrations SET name = $2 WHERE name = $1', [
    oldName,
    newName,
  ]);
}

it('answers 503 and names a pending migration', async () => {
  await renameMigration('0084_sms_stages', 'renamed');
  onTestFinished(() => renameMigration('renamed', '0084_sms_stages'));

  const { body } = await requestHealth().expect(503);

  expect(body.message).toContain('0084_sms_stages');
});

it('stays healthy after a migration of a newer release', async () => {
  await server.database.executeStatement(
    `INSERT INTO migrations (name, run_on) VALUES ('9999_newer_release', now())`,
  );

  expect((await requestHealth()).status).toBe(200);
});

it('answers 503 while the media directory is absent', async () => {
  const { mediaDirectory } = server.app.get(Config);
  await rename(mediaDirectory, `${mediaDirectory}-moved`);
  onTestFinished(() => rename(`${mediaDirectory}-moved`, mediaDirectory));

  const { body } = await requestHealth().expect(503);

  expect(body.message).toBe('The media store is unavailable');
});
