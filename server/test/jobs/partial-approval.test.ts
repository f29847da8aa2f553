import { beforeEach, expect, it } from 'vitest';
import { approveLines, PART_LINE, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { requestInvoice } from '../factories/invoices.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import {
  buildRequiredSelection,
  OPTIONAL_LINE,
  requestPartialApproval,
  sendOptionalEstimate,
} from '../factories/optional-work.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function requestByLink(trackedJob, estimate, action, fields = {}) {
  return createApiClient(server)
    .post(`/tracking/${getTrackingToken(trackedJob)}/estimates/${estimate.id}/${action}`)
    .send({ ...buildRequiredSelection(estimate), ...fields });
}

async function approveRequiredLinesByLink() {
  const estimate = await sendOptionalEstimate(admin, job);
  await readBody(requestByLink(job, estimate, 'response', { status: 'approved' }));
}

it('previews the totals without an optional line', async () => {
  const estimate = await sendOptionalEstimate(admin, job);

  const preview = await readBody(requestByLink(job, estimate, 'preview'));

  expect(preview).toMatchObject({ subtotal: 90, tax: 18, total: 108, canApprove: true });
});

it("rejects a preview through another job's tracking link", async () => {
  const estimate = await sendOptionalEstimate(admin, job);

  const response = await requestByLink(await createJob(admin), estimate, 'preview');

  expect(response.status).toBe(404);
});

it('invoices only the approved part of an estimate', async () => {
  await approveRequiredLinesByLink();

  const invoice = await readBody(requestInvoice(admin, job));

  expect(invoice).toMatchObject({ total: 108, lines: [{ kind: 'labour' }] });
});

it('keeps the sent version and stores the approval beside it', async () => {
  const estimate = await sendOptionalEstimate(admin, job);

  expect(await readBody(requestPartialApproval(admin, estimate))).toMatchObject({
    lines: estimate.lines,
    total: 144,
    partialApproval: { total: 108, declinedLineIds: [estimate.lines[1].id] },
  });
});

it('tells staff that only part was approved', async () => {
  await approveRequiredLinesByLink();

  const { items } = await readBody(admin.get('/me/notifications'));

  expect(items[0].text).toBe('Noor Haddad approved part of the estimate.');
});

it('rejects declining a required line', async () => {
  const estimate = await sendOptionalEstimate(admin, job);

  const response = await requestPartialApproval(admin, estimate, {
    declinedLineIds: [estimate.lines[0].id],
  });

  expect(response.body.fieldErrors.declinedLineIds).toMatch(/not an optional line/);
});

it('rejects an approval that declines every new line', async () => {
  await approveLines(admin, job);

  const response = await requestPartialApproval(
    admin,
    await sendLines(admin, job, [OPTIONAL_LINE]),
  );

  expect(response.body.fieldErrors.declinedLineIds).toMatch(/every new line/);
});

it('does not make an approved line optional in a later version', async () => {
  await approveLines(admin, job, [OPTIONAL_LINE]);

  const { lines } = await sendLines(admin, job, [PART_LINE]);

  expect(lines[0]).toMatchObject({ isPreviouslyApproved: true, isOptional: false });
});
