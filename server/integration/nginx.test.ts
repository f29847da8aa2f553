import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createGarage } from '../test/factories/garages.js';
import { buildJobInput, createJob } from '../test/factories/jobs.js';
import { createApiClient } from '../test/support/api-client.js';
import { useDeployment } from './support/deployment.js';
import { startNginx } from './support/nginx.js';

const BUNDLE_PATH = '/_expo/static/js/web/index-0123abcd.js';
const FONT_PATH = '/assets/font.0123abcd.ttf';
const ASSOCIATION_PATH = '/.well-known/apple-app-site-association';
const CLIENT_COUNT = 4;

const deployment = useDeployment();
let servers;
let nginx;
let admin;
let webClient;

function startServer(variables = {}) {
  return deployment.startServer({ TRUSTED_PROXY_COUNT: '1', LOG_LEVEL: 'warn', ...variables });
}

function getPort(server) {
  return new URL(server.url).port;
}

function countJobs() {
  return deployment.database.executeStatement('SELECT FROM jobs');
}

beforeAll(async () => {
  const webDirectory = join(deployment.directory, 'web');
  for (const path of ['/index.html', BUNDLE_PATH, FONT_PATH, ASSOCIATION_PATH]) {
    await mkdir(dirname(join(webDirectory, path)), { recursive: true });
    await writeFile(join(webDirectory, path), `The content of ${path}`);
  }
  servers = await Promise.all([startServer(), startServer()]);
  nginx = await startNginx(deployment, servers, webDirectory);
  const { token, locationId } = await createGarage(servers[0]);
  admin = createApiClient({ url: nginx.apiUrl }, token).ca(nginx.certificate);
  admin.locationId = locationId;
  webClient = createApiClient({ url: nginx.webUrl }).ca(nginx.certificate);
});

describe('the web build', () => {
  it('answers a tracking link with index.html, which browsers must revalidate', async () => {
    const { text, headers } = await webClient.get('/t/token').expect(200);

    expect(text).toBe('The content of /index.html');
    expect(headers['cache-control']).toBe('no-cache');
  });

  it('has security headers', async () => {
    const { headers } = await webClient.get('/').expect(200);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([BUNDLE_PATH, FONT_PATH])('serves %s compressed and immutable', async (path) => {
    const { headers } = await webClient.get(path).expect(200);

    expect(headers['content-encoding']).toBe('gzip');
    expect(headers['cache-control']).toContain('immutable');
  });

  it('answers a missing bundle with 404, without a cache lifetime', async () => {
    const { headers } = await webClient.get('/_expo/static/js/web/missing.js').expect(404);

    expect(headers).not.toHaveProperty('cache-control');
  });

  it('serves an association file as JSON', async () => {
    const { type } = await webClient.head(ASSOCIATION_PATH).expect(200);

    expect(type).toBe('application/json');
  });
});

describe('the API', () => {
  it('is compressed', async () => {
    const job = await createJob(admin, { complaint: 'Noise. '.repeat(200) });

    const { headers } = await admin.get(`/jobs/${job.id}`).expect(200);

    expect(headers['content-encoding']).toBe('gzip');
  });

  it('accepts a WebSocket', async () => {
    const socket = new WebSocket(`${nginx.apiUrl}/live`, { ca: nginx.certificate });
    onTestFinished(() => socket.close());
    await once(socket, 'open');

    socket.send(JSON.stringify({ sessionToken: admin.token }));
    const [message] = await once(socket, 'message');

    expect(JSON.parse(message)).toEqual({ event: 'subscribed' });
  });

  it('fails no read or write during a rolling restart', async () => {
    const initialJobCount = await countJobs();
    const statuses = [];
    const restartController = new AbortController();
    async function sendRequests() {
      while (!restartController.signal.aborted) {
        statuses.push((await admin.post('/jobs').send(buildJobInput(admin))).status);
        statuses.push((await admin.get('/me')).status);
      }
    }
    async function restartServers() {
      for (const [index, server] of servers.entries()) {
        await server.stopServer();
        servers[index] = await startServer({ PORT: getPort(server) });
      }
    }

    await Promise.all([
      ...Array.from({ length: CLIENT_COUNT }, sendRequests),
      restartServers().finally(() => restartController.abort()),
    ]);

    expect(new Set(statuses)).toEqual(new Set([200, 201]));
    expect(await countJobs()).toBe(initialJobCount + statuses.length / 2);
  });
});

describe('a process that ends between a commit and its response', () => {
  beforeAll(() => servers[0].stopServer());

  it('causes no duplicate of a write without Idempotency-Key', async () => {
    const initialJobCount = await countJobs();
    let lostResponseCount = 0;
    const faultyServer = createServer((socket) => {
      const upstream = socket.pipe(connect(getPort(servers[1]), '127.0.0.1'));
      upstream.once('data', () => {
        lostResponseCount += 1;
        socket.end();
      });
    });
    await once(faultyServer.listen(getPort(servers[0]), '127.0.0.1'), 'listening');
    onTestFinished(() => void faultyServer.close());

    await createJob(admin);
    await createJob(admin);
    await createJob(admin);

    expect(lostResponseCount).toBeGreaterThan(0);
    expect(await countJobs()).toBe(initialJobCount + 3);
  });
});

describe('an outage of both processes', () => {
  beforeAll(() => Promise.all(servers.map((server) => server.stopServer())));

  it('is logged without the tracking token', async () => {
    await admin.get('/tracking/secret-token').expect(502);

    await expect.poll(nginx.readLog).toContain('GET 502');
    expect(await nginx.readLog()).not.toContain('secret-token');
  });
});
