import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  PART_LINE,
  requestLineItem,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice } from '../factories/invoices.js';
import { advanceJob, createJob, createOwnerJob, reloadJob } from '../factories/jobs.js';
import { CANADIAN_TAXES, setLocationTaxes, updateGarageSettings } from '../factories/pricing.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function requestCurrentTaxes() {
  return admin.post(`/jobs/${job.id}/taxes`);
}

describe('an invoice', () => {
  it("has the location's taxes", async () => {
    await setLocationTaxes(admin, CANADIAN_TAXES);

    expect((await createInvoice(admin, { job })).taxes).toEqual([
      { name: 'GST', ratePct: 5, taxableAmount: 120, amount: 6 },
      { name: 'PST', ratePct: 7, taxableAmount: 30, amount: 2.1 },
    ]);
  });

  it('bills an exempt customer the net of inclusive prices', async () => {
    await updateGarageSettings(admin, { isTaxInclusive: true });
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ isTaxExempt: true }));

    expect(await createInvoice(admin, { job })).toMatchObject({
      tax: 0,
      total: 100,
      isTaxExempt: true,
    });
  });

  it.each([
    [1985, 'JPY', 2184],
    [2.875, 'KWD', 3.163],
  ])('totals %d %s at 10%% as %d', async (unitPrice, currency, expected) => {
    await updateGarageSettings(admin, { currency, taxRatePct: 10 });

    expect((await createInvoice(admin, { job, lines: [{ qty: 1, unitPrice }] })).total).toBe(
      expected,
    );
  });
});

describe('a unitPrice with more decimals than the currency', () => {
  it('is rejected for a new line', async () => {
    expect((await requestLineItem(admin, job, { unitPrice: 2.875 })).body.code).toBe(
      'VALIDATION_FAILED',
    );
  });

  it('is kept in an edit of a stored line', async () => {
    const line = await addLineItem(admin, job, { unitPrice: 992.5 });
    await updateGarageSettings(admin, { currency: 'JPY' });

    expect((await updateLineItem(admin, line, { qty: 3, unitPrice: 992.5 })).total).toBe(2978);
  });
});

it("prices an uninvoiced job in the owner's history with the job's taxes", async () => {
  await setLocationTaxes(admin, CANADIAN_TAXES);
  const owner = await createOwner(server);
  const ownerJob = await createOwnerJob(admin, owner);
  await approveLines(admin, ownerJob);
  await advanceJob(admin, ownerJob, 'delivered');

  expect(await listAllItems(owner, '/me/service-records')).toMatchObject([{ cost: 128.1 }]);
});

describe('after a change of the tax settings', () => {
  beforeEach(async () => {
    await approveLines(admin, job);
    await updateGarageSettings(admin, { taxRatePct: 25 });
  });

  it('a job keeps the settings of its first estimate', async () => {
    await updateGarageSettings(admin, { isTaxInclusive: true });

    expect(await reloadJob(admin, job)).toMatchObject({ total: 144, hasOutdatedTaxes: true });
  });

  it('the current taxes recalculate the approved total', async () => {
    expect(await readBody(requestCurrentTaxes())).toMatchObject({
      approvedTotal: 150,
      unapprovedWork: [],
      hasOutdatedTaxes: false,
    });
  });

  it('the current taxes replace a waiting version', async () => {
    await sendLines(admin, job, [PART_LINE]);

    expect((await readBody(requestCurrentTaxes())).estimates).toMatchObject([
      { status: 'sent', total: 187.5 },
      { status: 'superseded', total: 180 },
      { status: 'approved', total: 144 },
    ]);
  });

  it('a repeated request notifies the customer once', async () => {
    await Promise.all([readBody(requestCurrentTaxes()), readBody(requestCurrentTaxes())]);

    const messages = await listSentMessages(server, job.customerPhone);
    expect(messages.filter(({ text }) => text.includes('New total: 150.00 CAD'))).toHaveLength(1);
  });

  it('an invoiced job refuses the current taxes', async () => {
    await issueInvoice(admin, job);

    expect((await requestCurrentTaxes()).body.code).toBe('JOB_INVOICED');
  });
});
