import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { DatabaseClient } from './database-client.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'migrations';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

export function listMigrationNames(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => /^\d.*\.sql$/.test(fileName))
    .map((fileName) => basename(fileName, '.sql'));
}

/** Ignores applied migrations outside `migrationNames`, which belong to a newer release. */
export async function listPendingMigrations(
  client: DatabaseClient,
  migrationNames: string[],
): Promise<string[]> {
  try {
    const rows = await client.queryRows<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    const appliedNames = new Set(rows.map((row) => row.name));
    return migrationNames.filter((name) => !appliedNames.has(name));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
      return migrationNames;
    }
    throw error;
  }
}
