import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, inject } from 'vitest';
import { listenOnLoopback, startProductionServer } from '../../benchmarks/production-server.js';
import { createDatabase, createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { createGarage } from '../../test/factories/garages.js';
import { startDatabaseProxy } from '../../test/support/database-proxy.js';

export const NODE_ARGUMENTS = ['dist/main.js'];
export const GATEWAY_TOKEN = 'sms-gateway-bearer-token';

async function startSmsGateway() {
  const messages = [];
  const pendingResponses = [];
  let currentStatus = 200;
  /** A null `status` leaves requests unanswered until the next call. */
  function setStatus(status) {
    currentStatus = status;
    if (status) {
      pendingResponses.splice(0).forEach((response) => response.writeHead(status).end());
    }
  }
  async function recordRequest(request, response) {
    messages.push(await json(request));
    pendingResponses.push(response);
    setStatus(currentStatus);
  }
  const { server, port } = await listenOnLoopback((request, response) => {
    recordRequest(request, response).catch(() => response.destroy());
  });
  return { url: `http://127.0.0.1:${port}`, server, messages, pendingResponses, setStatus };
}

/** Gives the suite production server processes on one database. Properties are set in `beforeAll`. */
export function useServerProcesses(processCount = 1) {
  const databaseName = `baylight_test_${randomUUID()}`;
  const fixture = { log: '' };
  beforeAll(async () => {
    await createDatabase(databaseName, inject('templateName'));
    fixture.database = connectDatabase(createDatabaseUrl(databaseName));
    fixture.proxy = await startDatabaseProxy(createDatabaseUrl(databaseName));
    fixture.gateway = await startSmsGateway();
    fixture.servers = await Promise.all(
      Array.from({ length: processCount }, () =>
        startProductionServer(fixture.proxy.url, NODE_ARGUMENTS, {
          variables: { SMS_GATEWAY_URL: fixture.gateway.url, SMS_GATEWAY_TOKEN: GATEWAY_TOKEN },
          onLog: (text) => (fixture.log += text),
        }),
      ),
    );
    fixture.admin = await createGarage(fixture.servers[0]);
  });
  afterAll(async () => {
    fixture.gateway.setStatus(200);
    fixture.proxy.endOutage();
    await Promise.all(fixture.servers.map((server) => server.stopServer()));
    fixture.gateway.server.close().closeAllConnections();
    fixture.proxy.server.close();
    await fixture.database.pool.end();
    await dropDatabase(databaseName);
  });
  return fixture;
}

export async function listSmsStatuses({ database }) {
  const rows = await database.queryRows(
    `SELECT DISTINCT status FROM notifications WHERE channel = 'sms'`,
  );
  return rows.map((row) => row.status);
}

export function countTasks({ database }, taskName) {
  return database.executeStatement('SELECT FROM graphile_worker.jobs WHERE task_identifier = $1', [
    taskName,
  ]);
}
