import { expect, it } from 'vitest';
import { sumDecimals } from '../../src/pricing/decimals.js';
import { reloadJob } from '../factories/jobs.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const clients = useReleasedServer();
const { jobs } = RELEASED_RECORDS;

it('keeps the taxes of a released job current', async () => {
  expect((await reloadJob(clients.admin, jobs.waitingEstimate)).hasOutdatedTaxes).toBe(false);
});

it('names the tax of a released partial approval', async () => {
  const { estimates } = await reloadJob(clients.admin, jobs.partialApproval);

  expect(estimates[0].partialApproval.taxes).toEqual([
    { name: 'Tax', ratePct: 8.25, taxableAmount: 350, amount: 28.88 },
  ]);
});

it('splits the subtotal of each released invoice over its lines', async () => {
  const summaries = await listAllItems(clients.admin, '/invoices');
  const invoices = await Promise.all(
    summaries.map(({ id }) => readBody(clients.admin.get(`/invoices/${id}`))),
  );

  expect(invoices.map(({ lines }) => sumDecimals(lines.map((line) => line.netAmount)))).toEqual(
    invoices.map(({ subtotal }) => subtotal),
  );
});
