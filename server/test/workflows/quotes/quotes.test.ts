import { beforeEach, expect, it } from 'vitest';
import { buildVehicleInput } from '../../factories/customers.js';
import { addLineItem, approveLines, PART_LINE, sendLines } from '../../factories/estimates.js';
import { readExportRows } from '../../factories/exports.js';
import { createGarage } from '../../factories/garages.js';
import { createJob, getTrackedJob, getTrackingToken } from '../../factories/jobs.js';
import { createPart } from '../../factories/parts.js';
import {
  buildQuoteInput,
  createAcceptedQuote,
  createQuote,
  getQuoteStatus,
  markQuoteLost,
} from '../../factories/quotes.js';
import { createOwner } from '../../factories/users.js';
import { createApiClient, listAllItems, readBody } from '../../support/api-client.js';
import { readPdfText } from '../../support/pdf-text.js';
import { listSentMessages, useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;
let quote;

beforeEach(async () => {
  admin = await createGarage(server);
  quote = await createQuote(admin);
});

function expireQuote() {
  server.clock.advanceMinutes(32 * 24 * 60);
}

function requestAcceptance(estimate) {
  return createApiClient(server)
    .post(`/tracking/${getTrackingToken(quote)}/estimates/${estimate.id}/response`)
    .send({ status: 'approved' });
}

it('numbers quotes independently of jobs', async () => {
  expect([quote.number, (await createJob(admin)).number]).toEqual(['Q-000001', 'JC-000001']);
});

it('requires a vehicle or its description', async () => {
  const { body } = await admin
    .post('/quotes')
    .send(buildQuoteInput(admin, { vehicleDescription: '' }))
    .expect(400);

  expect(body.message).toContain('vehicleDescription');
});

it('sends one SMS, which names the quote', async () => {
  await sendLines(admin, quote);

  expect(await listSentMessages(server, quote.customerPhone)).toMatchObject([
    { text: expect.stringContaining('2016 Golf TDI - Your quote Q-000001') },
  ]);
});

it('prints the expiry date in the PDF', async () => {
  const estimate = await sendLines(admin, quote);

  expect(await readPdfText(admin.get(`/estimates/${estimate.id}/pdf`))).toMatch(/valid until/i);
});

it.each([
  '/jobs',
  '/jobs?stage=received',
  '/jobs?isOpen=false',
  '/jobs?search=Noor',
  '/jobs/open',
  '/reports/sales/estimates',
])('omits an accepted quote from %s', async (path) => {
  await approveLines(admin, quote);

  expect((await readBody(admin.get(path))).items).toEqual([]);
});

it('omits a quote from the job counts', async () => {
  expect(await readBody(admin.get('/jobs/counts'))).toMatchObject({ openCount: 0 });
});

it('omits a quote from the jobs export', async () => {
  expect(await readExportRows(admin, 'jobs')).toEqual([]);
});

it("omits a quote from its vehicle's history", async () => {
  const { customerId, vehicleId } = await createQuote(admin, {
    newVehicle: buildVehicleInput({ odometer: undefined }),
  });

  expect(await listAllItems(admin, `/customers/${customerId}/vehicles/${vehicleId}/jobs`)).toEqual(
    [],
  );
});

it("omits a quote from the owner's jobs", async () => {
  const owner = await createOwner(server);
  await createAcceptedQuote(admin, { customer: { phone: owner.user.phone } });

  expect(await listAllItems(owner, '/me/jobs')).toEqual([]);
});

it.each([
  ['stage', { stage: 'inspection', expectedStage: 'received' }],
  ['invoice', {}],
  ['deposits', { amount: 10, method: 'cash' }],
  ['timer/start', {}],
])('rejects POST /jobs/:id/%s', async (path, input) => {
  const { body } = await admin.post(`/jobs/${quote.id}/${path}`).send(input).expect(409);

  expect(body.code).toBe('QUOTE_NOT_CHECKED_IN');
});

it('rejects a stock move', async () => {
  const line = await addLineItem(admin, quote, {
    ...PART_LINE,
    partId: (await createPart(admin)).id,
  });

  const { body } = await admin.post(`/line-items/${line.id}/stock-moves`).expect(409);

  expect(body.code).toBe('QUOTE_NOT_CHECKED_IN');
});

it.each(['Q-000001', 'golf', 'noor'])('finds a quote by %s', async (search) => {
  await createQuote(admin, { customer: { name: 'Ben Ito' }, vehicleDescription: 'Transit' });

  expect(await listAllItems(admin, '/quotes', { search })).toMatchObject([{ id: quote.id }]);
});

it('pages quotes, newest first', async () => {
  await createQuote(admin);

  expect(await listAllItems(admin, '/quotes', { limit: 1 })).toMatchObject([
    { number: 'Q-000002' },
    { number: 'Q-000001' },
  ]);
});

it('rejects acceptance after the expiry date', async () => {
  const estimate = await sendLines(admin, quote);
  expireQuote();

  expect((await requestAcceptance(estimate).expect(409)).body.code).toBe('QUOTE_EXPIRED');
});

it('permits acceptance after the expiry date is extended', async () => {
  const estimate = await sendLines(admin, quote);
  expireQuote();
  await admin.patch(`/quotes/${quote.id}`).send({ expiryDate: '2099-01-01' }).expect(200);

  await requestAcceptance(estimate).expect(200);

  expect(await getQuoteStatus(admin, quote)).toBe('accepted');
});

it('rejects a past expiry date', async () => {
  const { body } = await admin
    .patch(`/quotes/${quote.id}`)
    .send({ expiryDate: '2020-01-01' })
    .expect(400);

  expect(body.message).toContain('expiryDate');
});

it('rejects acceptance of a lost quote', async () => {
  const estimate = await sendLines(admin, quote);
  await markQuoteLost(admin, quote);

  expect((await requestAcceptance(estimate).expect(409)).body.code).toBe('QUOTE_LOST');
});

it('lists a lost quote with its reason', async () => {
  await markQuoteLost(admin, quote);

  expect(await listAllItems(admin, '/quotes', { isLost: true })).toMatchObject([
    { quote: { lostReason: 'Cheaper elsewhere' } },
  ]);
});

it('hides lostReason from the customer', async () => {
  await markQuoteLost(admin, quote);

  expect(JSON.stringify(await getTrackedJob(createApiClient(server), quote))).not.toContain(
    'Cheaper',
  );
});

it('restores the previous status on reopening', async () => {
  await sendLines(admin, quote);
  await markQuoteLost(admin, quote);

  await admin.delete(`/quotes/${quote.id}/loss`).expect(200);

  expect(await getQuoteStatus(admin, quote)).toBe('sent');
});
