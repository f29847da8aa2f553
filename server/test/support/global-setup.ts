import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { createMediaDirectory } from './media-directory.js';
import { migrateTestDatabase } from './test-database.js';

async function dropDatabases(namePrefix) {
  const database = connectDatabase(createDatabaseUrl('postgres'));
  const rows = await database.queryRows(
    'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1)',
    [namePrefix],
  );
  await database.pool.end();
  await Promise.all(rows.map(({ name }) => dropDatabase(name)));
}

/** Creates the template database and the parent of every media directory. */
export default async function setUpTestRun(project) {
  const templateName = `baylight_test_${randomUUID()}`;
  await createDatabase(templateName);
  await migrateTestDatabase(createDatabaseUrl(templateName));
  const mediaRootDirectory = await createMediaDirectory();
  project.provide('templateName', templateName);
  project.provide('mediaRootDirectory', mediaRootDirectory);
  return async () => {
    await dropDatabases(templateName);
    await rm(mediaRootDirectory, { recursive: true });
  };
}
