import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../dev/demo-data/accounts.js';
import { seedDemoData } from '../dev/demo-data/seed-demo-data.js';
import { createApiClient } from '../test/support/api-client.js';
import { createMediaDirectory } from '../test/support/media-directory.js';
import { useDedicatedServer } from '../test/support/test-server.js';
import { BULK_TEST_TIMEOUT_MS } from '../test/support/timeouts.js';

const SUNDAY_EVENING = '2027-01-10T20:00:00-05:00';

const server = useDedicatedServer();

it(
  'seeds the demo accounts while the demo garage is closed',
  { timeout: BULK_TEST_TIMEOUT_MS },
  async () => {
    vi.useFakeTimers({ now: new Date(SUNDAY_EVENING), toFake: ['Date'], shouldAdvanceTime: true });
    onTestFinished(() => vi.useRealTimers());
    const mediaDirectory = await createMediaDirectory(inject('mediaRootDirectory'));

    await seedDemoData(server.databaseUrl, { mediaDirectory });

    const response = await createApiClient(server)
      .post('/auth/login')
      .send({ email: DEMO_ACCOUNTS.admin.email, password: DEMO_PASSWORD });
    expect(response.status).toBe(200);
  },
);
