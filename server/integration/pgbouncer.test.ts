import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/common/database/database.js';
import { migrateSchema } from '../src/common/database/migrate-schema.js';
import { createGarage } from '../test/factories/garages.js';
import { createJob } from '../test/factories/jobs.js';
import { subscribeToChanges } from '../test/support/live-client.js';
import { createCertificate } from './support/certificate.js';
import { useDeployment } from './support/deployment.js';
import { findFreePort } from './support/programs.js';

const deployment = useDeployment();
let poolerUrl;

function openDatabase(databaseUrl) {
  const database = connectDatabase(databaseUrl);
  onTestFinished(() => database.pool.end());
  return database;
}

beforeAll(async () => {
  const { directory } = deployment;
  const { host, port, database, user, password } = new pg.Client(deployment.databaseUrl);
  const { certificatePath, keyPath } = createCertificate(directory);
  const poolerPort = await findFreePort();
  await chmod(keyPath, 0o644);
  await writeFile(join(directory, 'users.txt'), '"baylight" "password"\n');
  await writeFile(
    join(directory, 'pgbouncer.ini'),
    `[databases]
baylight = host=${host} port=${port} dbname=${database} user=${user} ${password ? `password='${password}'` : ''} timezone=Asia/Tokyo
[pgbouncer]
pool_mode = session
listen_addr = 127.0.0.1
listen_port = ${poolerPort}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = users.txt
client_tls_sslmode = require
client_tls_cert_file = ${certificatePath}
client_tls_key_file = ${keyPath}
`,
  );
  // PgBouncer refuses to run as root.
  const userArguments = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  await deployment.startProgram('pgbouncer', [...userArguments, 'pgbouncer.ini'], {
    cwd: directory,
    port: poolerPort,
  });
  poolerUrl = `postgres://baylight:password@localhost:${poolerPort}/baylight?sslmode=verify-full&sslrootcert=${certificatePath}`;
});

it('runs the migration command', async () => {
  await expect(migrateSchema(poolerUrl)).resolves.toBeUndefined();
});

it('serves writes and their live updates', async () => {
  const server = await deployment.startServer({ DATABASE_URL: poolerUrl });
  const admin = await createGarage(server);
  const { changes } = await subscribeToChanges(server, { sessionToken: admin.token });

  const job = await createJob(admin);

  await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
});

it('applies the session settings', async () => {
  const settings = await openDatabase(poolerUrl).queryRow(
    `SELECT current_setting('TimeZone') AS time_zone, current_setting('jit') AS jit`,
  );

  expect(settings).toEqual({ timeZone: 'UTC', jit: 'off' });
});

it('refuses a certificate that sslrootcert did not sign', async () => {
  const { certificatePath } = createCertificate(join(deployment.directory, 'other-authority'));
  const url = new URL(poolerUrl);
  url.searchParams.set('sslrootcert', certificatePath);

  await expect(openDatabase(url.href).executeStatement('SELECT 1')).rejects.toThrow('certificate');
});
