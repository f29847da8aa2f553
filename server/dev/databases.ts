import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/baylight_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Returns the URL of another database on the server of `DEV_DATABASE_URL`. */
export function createDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl: string, sql: string): Promise<void> {
  const connection = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await connection.connect();
  try {
    await connection.query(sql);
  } finally {
    await connection.end();
  }
}

export function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  return executeStatement(
    createDatabaseUrl('postgres'),
    `CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export function dropDatabase(databaseName: string): Promise<void> {
  return executeStatement(
    createDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

export async function ensureDevDatabase(): Promise<void> {
  try {
    await executeStatement(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) {
      throw error;
    }
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}
