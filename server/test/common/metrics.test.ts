import { expect, it } from 'vitest';
import { Metrics } from '../../src/common/metrics/metrics.service.js';
import { signUpUser } from '../factories/users.js';
import { createApiClient } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer({ logLevel: 'silent' });

async function readSample(seriesName) {
  const lines = (await server.app.get(Metrics).registry.metrics()).split('\n');
  return Number(lines.find((line) => line.startsWith(`baylight_${seriesName} `))?.split(' ')[1]);
}

it('does not serve the metrics on the API port', async () => {
  expect((await createApiClient(server).get('/metrics')).status).toBe(404);
});

it('records the latency under the route pattern, without the token', async () => {
  await createApiClient(server).get('/tracking/secret-token').expect(404);

  const labels = 'method="GET",route="/tracking/:token",status="404"';
  expect(await readSample(`http_request_duration_seconds_count{${labels}}`)).toBe(1);
});

it('reports the open pool connections', async () => {
  expect(await readSample('pool_connections')).toBeGreaterThan(0);
});

it('reports the age of the oldest due task', async () => {
  await server.database.executeStatement(
    `SELECT graphile_worker.add_job('unregistered_task', run_at => now() - interval '1 hour')`,
  );

  expect(await readSample('queue_age_seconds')).toBeGreaterThanOrEqual(3600);
});

it('counts a socket until it closes', async () => {
  const user = await signUpUser(server);
  const { socket } = await subscribeToChanges(server, { sessionToken: user.token });
  expect(await readSample('live_sockets')).toBe(1);

  socket.close();

  await expect.poll(() => readSample('live_sockets')).toBe(0);
});
