import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { startProductionServer } from '../../benchmarks/production-server.js';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { startProgram } from './programs.js';

/**
 * Gives the test file a migrated `database` and a temporary `directory`, both set in `beforeAll`.
 * Servers and programs that it starts are stopped in `afterAll`, in reverse order.
 */
export function useDeployment() {
  const databaseName = `baylight_test_${randomUUID()}`;
  const stopFunctions = [];
  const deployment = {
    databaseUrl: createDatabaseUrl(databaseName),
    /** The standard output and error of all server processes. */
    log: '',
    /** Starts `dist/main.js`. `variables` overrides its environment variables. */
    async startServer(variables = {}) {
      const server = await startProductionServer(deployment.databaseUrl, ['dist/main.js'], {
        variables: { MEDIA_DIRECTORY: join(deployment.directory, 'media'), ...variables },
        onLog: (text) => (deployment.log += text),
      }).catch((error) => {
        throw new Error(`${error.message}:\n${deployment.log}`);
      });
      stopFunctions.push(() => server.stopServer());
      return server;
    },
    async startProgram(command, commandArguments, options?) {
      const program = await startProgram(command, commandArguments, options);
      stopFunctions.push(program.stopProgram);
      return program;
    },
  };
  beforeAll(async () => {
    await createDatabase(databaseName, inject('templateName'));
    deployment.database = connectDatabase(deployment.databaseUrl);
    deployment.directory = await mkdtemp(join(tmpdir(), 'baylight-integration-'));
    // A daemon that root starts reads the directory as an unprivileged user.
    await chmod(deployment.directory, 0o755);
  });
  afterAll(async () => {
    for (const stopProcess of stopFunctions.toReversed()) {
      await stopProcess();
    }
    await deployment.database.pool.end();
    await dropDatabase(databaseName);
    await rm(deployment.directory, { recursive: true });
  });
  return deployment;
}
