import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  requestLineItem,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import {
  advanceJob,
  createJob,
  createOwnerJob,
  getTrackingToken,
  reloadJob,
} from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { createShareToken } from '../factories/share-links.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const DETAILS = { partNumber: 'BP-220', partCondition: 'used', unitCost: 17.93 };

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

async function addStockLine(partOverrides, lineOverrides = {}) {
  const part = await createPart(admin, partOverrides);
  return addLineItem(admin, job, { ...PART_LINE, partId: part.id, ...lineOverrides });
}

it('defaults partNumber and unitCost to the stock part', async () => {
  expect(await addStockLine({ sku: 'OF-1', cost: 18 })).toMatchObject({
    partNumber: 'OF-1',
    unitCost: 18,
  });
});

it('prefers typed details to the stock part', async () => {
  expect(await addStockLine({}, DETAILS)).toMatchObject(DETAILS);
});

it('treats a stock cost of 0 as unknown', async () => {
  expect((await addStockLine({ cost: 0 })).unitCost).toBeNull();
});

it('keeps unitCost after the stock cost changes', async () => {
  const { partId } = await addStockLine({ cost: 18 });

  await readBody(admin.patch(`/parts/${partId}`).send({ cost: 25 }));

  expect((await reloadJob(admin, job)).lineItems[0].unitCost).toBe(18);
});

it('clears only the detail that is null', async () => {
  const line = await addStockLine({}, DETAILS);

  expect(await updateLineItem(admin, line, { qty: 2, unitCost: null })).toMatchObject({
    ...DETAILS,
    unitCost: null,
  });
});

it.each([
  ['partNumber', { partNumber: 'BP-220' }],
  ['partCondition', { kind: 'sublet', partCondition: 'new' }],
  ['unitCost', { unitCost: 0 }],
  ['unitCost', { kind: 'part', unitCost: 1.005 }],
])('rejects %s in %j', async (fieldName, overrides) => {
  const { body } = await requestLineItem(admin, job, overrides).expect(400);

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});

it.each([
  ['sent', sendLines],
  ['approved', approveLines],
  ['declined', declineLines],
])('changes only the details of a %s line', async (_status, prepareLines) => {
  await prepareLines(admin, job, [PART_LINE]);
  const previousJob = await reloadJob(admin, job);
  const [line] = previousJob.lineItems;

  await updateLineItem(admin, line, DETAILS);

  expect(await reloadJob(admin, job)).toEqual({
    ...previousJob,
    lineItems: [{ ...line, ...DETAILS }],
  });
});

it("stores an invoice's cost and its count of lines without a cost", async () => {
  const sublet = { ...PART_LINE, kind: 'sublet' };
  const lines = [
    LABOUR_LINE,
    PART_LINE,
    sublet,
    { ...PART_LINE, qty: 2.5, unitCost: 4.01 },
    { ...sublet, unitCost: 20 },
  ];
  const invoice = await createInvoice(admin, { job, lines });

  const row = await server.database.queryRow(
    'SELECT cost_total, uncosted_line_count FROM invoices WHERE id = $1',
    [invoice.id],
  );

  expect(row).toEqual({ costTotal: 30.03, uncostedLineCount: 2 });
});

describe('with an invoiced part', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoice(admin, { job, lines: [{ ...PART_LINE, ...DETAILS }] });
  });

  it('returns its number and condition on the invoice', () => {
    expect(invoice.lines[0]).toMatchObject({ partNumber: 'BP-220', partCondition: 'used' });
  });

  it('omits its cost from customer responses and estimates', async () => {
    const shareToken = await createShareToken(server, job);
    const sharedJob = await readBody(owner.get(`/shared-jobs/${shareToken}`));
    const { estimates } = await advanceJob(admin, job, 'delivered');
    const paths = [
      '/me/jobs',
      `/me/jobs/${job.id}`,
      '/me/service-records',
      '/me/notifications',
      `/tracking/${getTrackingToken(job)}`,
    ];

    const bodies = await Promise.all(paths.map((path) => readBody(owner.get(path))));

    expect(JSON.stringify([bodies, sharedJob, estimates])).not.toMatch(
      /unitCost|costTotal|17\.93\b/,
    );
  });

  it('omits its cost from PDFs', async () => {
    const { estimates } = await reloadJob(admin, job);
    const paths = [
      `/invoices/${invoice.id}/pdf`,
      `/estimates/${estimates[0].id}/pdf`,
      `/jobs/${job.id}/job-sheet/pdf`,
      `/tracking/${getTrackingToken(job)}/invoice/pdf`,
    ];

    const texts = await Promise.all(paths.map((path) => readPdfText(admin.get(path))));

    expect(texts).toEqual(paths.map(() => expect.stringContaining(PART_LINE.description)));
    expect(texts.join()).not.toContain('17.93');
  });
});

it('copies the details of declined work to a later job', async () => {
  const { lines } = await declineLines(admin, job, [{ ...PART_LINE, ...DETAILS }]);
  const { customerId, vehicleId } = job;
  const laterJob = await createJob(admin, { customerId, vehicleId });

  const copy = await readBody(admin.post(`/jobs/${laterJob.id}/declined-lines/${lines[0].id}`));

  expect(copy).toMatchObject(DETAILS);
});
