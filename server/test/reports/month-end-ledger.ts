import { issueCreditNote } from '../factories/credit-notes.js';
import { buildDiscount, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice, recordPayment, requestVoid } from '../factories/invoices.js';
import { createJob, requestStageMove } from '../factories/jobs.js';
import { recordDeposit, requestCustomerPayment } from '../factories/ledger.js';
import { requestPartialApproval } from '../factories/optional-work.js';
import { CANADIAN_TAXES, setLocationTaxes } from '../factories/pricing.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const APRIL = { from: '2027-04-01', to: '2027-04-30' };

export function buildLine(kind, unitPrice, overrides = {}) {
  return { kind, qty: 1, unitPrice, ...overrides };
}

/**
 * Toronto charges GST at 5%, and PST at 7% on parts. Vancouver, three hours behind, charges 20%.
 *
 * | Toronto time | Customer | Event                                         | Subtotal | Tax    | Taken   |
 * | Mar 29 10:00 | Ada      | Deposit by card                               |          |        |  100.00 |
 * | Mar 30 10:00 | Ada      | Labour 180, part 90, sublet 72, after 10% off |      342 |  23.40 |         |
 * | Mar 31 12:00 | Cora     | Labour 60, exempt                             |       60 |      0 |         |
 * | Mar 31 23:50 | Ben      | Labour 100, part 40 without a cost            |      140 |   9.80 |         |
 * | Mar 31 23:59 | Ada      | Cash, taken by the advisor                    |          |        |  265.40 |
 * | Apr 1 00:01  | Cora     | Cash                                          |          |        |   20.00 |
 * | Apr 1 00:10  | Ben      | Void                                          |     -140 |  -9.80 |         |
 * | Apr 1 01:30  | Dev      | Vancouver: labour 50, untaxed fee 10, cash    |       60 |  10.00 |   15.00 |
 * | Apr 1 01:40  | Dev      | Cheque, received in Toronto                   |          |        |   30.00 |
 * | Apr 2 10:00  | Ada      | Credit note for the part, refunded by card    |      -90 | -10.80 | -100.80 |
 * | Apr 2 10:00  | Eve      | Deposit by card                               |          |        |   25.00 |
 * | Apr 2 10:00  | =Finn    | Deposit by card, on a job that is cancelled   |          |        |    5.00 |
 *
 * Ada's part cost 60 and her sublet work 50. Ben declined labour of 52.50 with tax.
 */
export async function createMonthEndLedger(server) {
  const admin = await createGarage(server);
  await setLocationTaxes(admin, CANADIAN_TAXES);
  const advisor = await createStaffMember(admin, { role: 'advisor' });
  const vancouverId = (await createLocation(admin, { timeZone: 'America/Vancouver' })).id;
  const setTorontoTime = (time) => server.clock.setTime(`2027-${time}-04:00`);
  const createNamedJob = (name, overrides = {}) =>
    createJob(admin, { customer: { name }, ...overrides });

  setTorontoTime('03-29T10:00');
  const adaJob = await createNamedJob('Ada');
  await recordDeposit(admin, adaJob, 100);
  setTorontoTime('03-30T10:00');
  const adaInvoice = await createInvoice(admin, {
    job: adaJob,
    lines: [
      buildLine('labour', 200),
      buildLine('part', 50, { qty: 2, unitCost: 30 }),
      buildLine('sublet', 80, { unitCost: 50 }),
      buildDiscount(38),
    ],
  });

  setTorontoTime('03-31T12:00');
  const coraInvoice = await createInvoice(admin, {
    job: await createJob(admin, { customer: { name: 'Cora', isTaxExempt: true } }),
    lines: [buildLine('labour', 60)],
  });

  setTorontoTime('03-31T23:50');
  const benJob = await createNamedJob('Ben');
  const benEstimate = await sendLines(admin, benJob, [
    buildLine('labour', 100),
    buildLine('part', 40),
    buildLine('labour', 50, { isOptional: true }),
  ]);
  await readBody(requestPartialApproval(admin, benEstimate));
  const benInvoice = await issueInvoice(admin, benJob);

  setTorontoTime('03-31T23:59');
  await recordPayment(advisor, adaInvoice, 265.4);
  setTorontoTime('04-01T00:01');
  await recordPayment(admin, coraInvoice, 20);
  setTorontoTime('04-01T00:10');
  await readBody(requestVoid(admin, benInvoice));

  setTorontoTime('04-01T01:30');
  const devInvoice = await createInvoice(admin, {
    job: await createNamedJob('Dev', { locationId: vancouverId }),
    lines: [buildLine('labour', 50), buildLine('fee', 10, { taxable: false })],
  });
  await recordPayment(admin, devInvoice, 15);
  setTorontoTime('04-01T01:40');
  await readBody(requestCustomerPayment(admin, devInvoice, 30));

  setTorontoTime('04-02T10:00');
  const lineIds = [adaInvoice.lines.find(({ kind }) => kind === 'part').id];
  await issueCreditNote(admin, adaInvoice, { lineIds, refundMethod: 'card' });
  await recordDeposit(admin, await createNamedJob('Eve'), 25);
  const finnJob = await createNamedJob('=Finn');
  await recordDeposit(admin, finnJob, 5);
  await readBody(requestStageMove(admin, finnJob, 'cancelled', { note: 'Vehicle sold' }));

  return { admin, advisor, vancouverId };
}
