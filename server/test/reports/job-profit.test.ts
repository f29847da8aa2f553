import { beforeEach, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import {
  approveLines,
  buildDiscount,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { updateGarageSettings } from '../factories/pricing.js';
import { createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const COSTED_LINES = [LABOUR_LINE, { ...PART_LINE, unitCost: 18 }];

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function getProfit() {
  return readBody(admin.get(`/jobs/${job.id}/profit`));
}

it('subtracts costs and excludes a line without a cost', async () => {
  await approveLines(admin, job, [...COSTED_LINES, PART_LINE]);

  expect(await getProfit()).toEqual({ grossProfit: 102, marginPct: 85, uncostedSubtotal: 30 });
});

it('excludes declined work', async () => {
  await declineLines(admin, job, COSTED_LINES);

  expect(await getProfit()).toEqual({ grossProfit: 0, marginPct: null, uncostedSubtotal: 0 });
});

it('equals the sales entry of the later invoice, with a discount and included tax', async () => {
  await updateGarageSettings(admin, { isTaxInclusive: true });
  await approveLines(admin, job, [...COSTED_LINES, PART_LINE, buildDiscount(13.37)]);
  const expectedProfit = await getProfit();

  await issueInvoice(admin, job);

  expect(await getProfit()).toEqual(expectedProfit);
});

it('subtracts a credit note without reversing costs', async () => {
  const invoice = await createInvoice(admin, { job, lines: COSTED_LINES });

  await issueCreditNote(admin, invoice, { amount: 12 });

  expect(await getProfit()).toMatchObject({ grossProfit: 92 });
});

it.each([
  ['advisor', 200],
  ['mechanic', 403],
])('answers the role %s with status %i', async (role, expectedStatus) => {
  const staff = await createStaffMember(admin, { role });

  expect((await staff.get(`/jobs/${job.id}/profit`)).status).toBe(expectedStatus);
});
