import { beforeEach, expect, it } from 'vitest';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { updateGarageSettings } from '../factories/pricing.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function getProposal(query) {
  return readBody(admin.get('/price-proposal').query({ locationId: admin.locationId, ...query }));
}

it.each([
  [null, { markupPct: null }, { cost: 10 }],
  [1.73, { markupPct: 50 }, { cost: 1.15 }],
  [152, { markupPct: 50, currency: 'JPY' }, { cost: 101 }],
  [18, { markupPct: 50, isTaxInclusive: true }, { cost: 10 }],
  [15, { markupPct: 50, isTaxInclusive: true }, { cost: 10, taxable: false }],
])('proposes %s with %j for %j', async (price, settings, query) => {
  await updateGarageSettings(admin, settings);

  expect(await getProposal(query)).toEqual({ price });
});

it("applies a job's stored tax settings", async () => {
  const job = await createJob(admin);
  await sendLines(admin, job);
  await updateGarageSettings(admin, { markupPct: 50, isTaxInclusive: true });

  expect(await getProposal({ cost: 10, jobId: job.id })).toEqual({ price: 15 });
});
