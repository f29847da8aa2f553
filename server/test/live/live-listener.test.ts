import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseUrl } from '../../dev/databases.js';
import { LiveListener } from '../../src/live/live-listener.service.js';
import { SubscriptionRegistry } from '../../src/live/subscription-registry.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { stopSharedServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';

// The fake timers would also apply to the shared server.
beforeAll(stopSharedServer);

it('reconnects and disconnects its clients after a silent loss of the connection', async () => {
  const proxy = await startDatabaseProxy(createDatabaseUrl('postgres'));
  const registry = new SubscriptionRegistry();
  const listener = new LiveListener({ databaseUrl: proxy.url }, registry);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(async () => {
    vi.useRealTimers();
    await listener.onApplicationShutdown();
    proxy.startOutage();
    proxy.server.close();
  });
  await listener.onModuleInit();
  const disconnectAllSockets = vi.spyOn(registry, 'disconnectAllSockets');

  proxy.dropTraffic();
  await vi.advanceTimersByTimeAsync(15_000);

  await vi.waitFor(() => expect(disconnectAllSockets).toHaveBeenCalled(), WAIT_OPTIONS);
});
