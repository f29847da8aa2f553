import { beforeEach, describe, expect, it } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { addLineItem, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { waitForBlockedQueries } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

describe('business details', () => {
  function requestUpdate(update) {
    return admin.patch(`/garages/${admin.garage.id}`).send(update);
  }

  it('changes only the given fields', async () => {
    await readBody(requestUpdate({ taxId: '81234 5678' }));

    const response = await requestUpdate({ taxRatePct: 14.975 });

    expect(response.body).toEqual({ ...admin.garage, taxId: '81234 5678', taxRatePct: 14.975 });
  });

  it('clears taxId with blank text', async () => {
    await readBody(requestUpdate({ taxId: '81234 5678' }));

    expect((await requestUpdate({ taxId: ' ' })).body.taxId).toBeNull();
  });

  it('changes the currency before the first estimate', async () => {
    expect((await requestUpdate({ currency: 'eur' })).body.currency).toBe('EUR');
  });

  it.each([
    ['EUR', { code: 'CURRENCY_LOCKED' }],
    ['CAD', { currency: 'CAD' }],
  ])('answers currency %s after an estimate in CAD with %o', async (currency, expectedBody) => {
    await sendLines(admin, await createJob(admin));

    expect((await requestUpdate({ currency })).body).toMatchObject(expectedBody);
  });

  it('refuses a currency change while the first estimate is being sent', async () => {
    const job = await createJob(admin);
    await addLineItem(admin, job);

    const pendingResponses = await server.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      await client.executeStatement('SELECT FROM jobs WHERE id = $1 FOR UPDATE', [job.id]);
      const pendingEstimate = readBody(admin.post(`/jobs/${job.id}/estimate/send`));
      await waitForBlockedQueries(server.database, 1);
      const pendingUpdate = requestUpdate({ currency: 'EUR' }).then((response) => response.body);
      await waitForBlockedQueries(server.database, 2);
      return [pendingUpdate, pendingEstimate];
    });

    const [updateBody] = await Promise.all(pendingResponses);
    expect(updateBody.code).toBe('CURRENCY_LOCKED');
  });
});
