import { cp, readFile } from 'node:fs/promises';
import { connectDatabase } from '../../src/common/database/database.js';
import { migrateSchema } from '../../src/common/database/migrate-schema.js';

/** The number of files from 0001 to 0031. The sequence has gaps. */
const RELEASED_MIGRATION_COUNT = 27;

function readFixtureFile(fileName) {
  return readFile(new URL(fileName, import.meta.url), 'utf8');
}

export const RELEASED_RECORDS = JSON.parse(await readFixtureFile('records.json'));

/** Gives an empty database the schema and rows of release 1.0.0, and copies its media files. */
export async function restoreReleasedData(databaseUrl, mediaDirectory, setupSql = '') {
  await migrateSchema(databaseUrl, RELEASED_MIGRATION_COUNT);
  const { pool } = connectDatabase(databaseUrl);
  try {
    await pool.query(await readFixtureFile('database.sql'));
    await pool.query(setupSql);
  } finally {
    await pool.end();
  }
  await cp(new URL('media', import.meta.url), mediaDirectory, { recursive: true });
}
