// Each test changes a different job of the fixture, so the tests are independent.
import { expect, it } from 'vitest';
import { requestResponse } from '../factories/estimates.js';
import { issueInvoice } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { requestPartialApproval } from '../factories/optional-work.js';
import { readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const clients = useReleasedServer();
const { jobs, locationId } = RELEASED_RECORDS;

async function getLatestEstimate(job) {
  return (await reloadJob(clients.admin, job)).estimates[0];
}

function invoiceJob(job, input?) {
  return issueInvoice(clients.admin, job, input);
}

it('invoices released discounts on taxed and untaxed work', async () => {
  expect(await invoiceJob(jobs.mixedTaxDiscounts)).toMatchObject({ tax: 3.3, total: 318.3 });
});

it('does not invoice the discount of released declined work', async () => {
  expect((await invoiceJob(jobs.declinedExtraWork)).total).toBe(378.88);
});

it('invoices a released estimate that is approved without its optional line', async () => {
  const estimate = await getLatestEstimate(jobs.waitingEstimate);

  await readBody(requestPartialApproval(clients.admin, estimate));

  expect((await invoiceJob(jobs.waitingEstimate)).total).toBe(378.88);
});

it('declines the discount of released extra work with that work', async () => {
  const estimate = await getLatestEstimate(jobs.waitingExtraWork);

  await readBody(requestResponse(clients.admin, estimate, 'declined'));

  expect((await invoiceJob(jobs.waitingExtraWork)).total).toBe(378.88);
});

it('invoices a released increase once it is approved', async () => {
  const estimate = await getLatestEstimate(jobs.waitingIncrease);

  await readBody(requestResponse(clients.admin, estimate, 'approved'));

  expect((await invoiceJob(jobs.waitingIncrease)).total).toBe(433);
});

it('invoices a released line whose description was edited after its approval', async () => {
  expect((await invoiceJob(jobs.editedSameTotal)).total).toBe(378.88);
});

it('invoices the approved values of a released increase that is omitted', async () => {
  const invoice = await invoiceJob(jobs.editedHigherTotal, { shouldOmitUnapprovedLines: true });

  expect(invoice.total).toBe(378.88);
});

it('revises a released declined estimate', async () => {
  const path = `/jobs/${jobs.declinedEstimate.id}/estimate/revision`;

  expect((await readBody(clients.admin.post(path))).total).toBe(378.88);
});

it('returns a released used part to stock', async () => {
  const { lineItems } = await reloadJob(clients.admin, jobs.partialApproval);
  const usedLine = lineItems.find((line) => line.isUsed);

  await readBody(clients.admin.delete(`/line-items/${usedLine.id}/stock-moves`));

  expect((await readBody(clients.admin.get(`/parts/${usedLine.partId}`))).qty).toBe(10);
});

it('continues the released job numbers', async () => {
  expect((await createJob(clients.admin, { locationId })).number).toBe('JC-000020');
});
