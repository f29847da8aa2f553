import { describe, expect, it } from 'vitest';
import { listInspectionItems, URGENT_RESULT } from '../factories/inspections.js';
import { reloadJob } from '../factories/jobs.js';
import { getWorkSuggestions } from '../factories/optional-work.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const clients = useReleasedServer();
const { jobs, locationId } = RELEASED_RECORDS;

function getJob(jobKey) {
  return reloadJob(clients.admin, jobs[jobKey]);
}

describe('a released job', () => {
  it.each([
    ['received', 'received'],
    ['quotedFinding', 'inspection'],
    ['waitingEstimate', 'awaiting_approval'],
    ['waitingExtraWork', 'awaiting_approval'],
    ['declinedEstimate', 'awaiting_approval'],
    ['partialApproval', 'in_progress'],
    ['declinedExtraWork', 'quality_check'],
    ['partPayment', 'ready'],
    ['delivered', 'delivered'],
    ['cancelled', 'cancelled'],
  ])('%s keeps the stage %s', async (jobKey, expectedStage) => {
    expect((await getJob(jobKey)).stage).toBe(expectedStage);
  });

  it.each([
    ['delivered', 111.5],
    ['partialApproval', 378.88],
    ['waitingEstimate', 411.35],
    ['waitingExtraWork', 454.65],
    ['declinedEstimate', 0],
    ['mixedTaxDiscounts', 318.3],
    ['editedSameTotal', 378.88],
    ['editedHigherTotal', 433],
    ['waitingIncrease', 433],
    ['declinedExtraWork', 378.88],
    ['invoicedWithDraft', 378.88],
    ['reissuedInvoice', 357.23],
  ])('%s keeps the total %d', async (jobKey, expectedTotal) => {
    expect((await getJob(jobKey)).total).toBe(expectedTotal);
  });

  it.each([
    ['partialApproval', ['approved', 'approved', 'declined']],
    ['waitingEstimate', ['sent', 'sent', 'sent']],
    ['waitingExtraWork', ['approved', 'approved', 'sent']],
    ['declinedEstimate', ['declined', 'declined']],
    ['declinedExtraWork', ['approved', 'approved', 'declined']],
  ])('%s keeps the status of its labour and parts', async (jobKey, expectedStatuses) => {
    const { lineItems } = await getJob(jobKey);

    const workLines = lineItems.filter((line) => line.kind !== 'discount');
    expect(workLines.map((line) => line.status)).toEqual(expectedStatuses);
  });

  it.each([
    ['waitingExtraWork', ['sent', 'approved']],
    ['declinedExtraWork', ['declined', 'approved']],
    ['invoicedWithDraft', ['withdrawn', 'approved']],
  ])('%s keeps its estimate versions', async (jobKey, expectedStatuses) => {
    const { estimates } = await getJob(jobKey);

    expect(estimates.map((estimate) => estimate.status)).toEqual(expectedStatuses);
  });

  it("has its invoice's totals, although it has draft lines", async () => {
    expect((await getJob('invoicedWithDraft')).totals.total).toBe(378.88);
  });

  it('deducts only the taxable discount from the taxed amount', async () => {
    const { totals } = await getJob('mixedTaxDiscounts');

    expect(totals).toMatchObject({ subtotal: 315, tax: 3.3, total: 318.3 });
  });

  it("is offered the work that was declined on the vehicle's earlier job", async () => {
    const { declinedLines } = await getWorkSuggestions(clients.admin, jobs.declinedWorkOffer);

    expect(declinedLines).toMatchObject([
      { description: 'Replace front brakes', total: 300 },
      { description: 'Brake pad set', total: 50 },
    ]);
  });

  it('keeps the link from a finding to its line', async () => {
    const { lineItems } = await getJob('quotedFinding');

    expect(await listInspectionItems(clients.admin, jobs.quotedFinding)).toContainEqual(
      expect.objectContaining({ ...URGENT_RESULT, lineItemId: lineItems[0].id }),
    );
  });

  it('keeps its internal note', async () => {
    const { notes } = await readBody(
      clients.admin.get(`/jobs/${jobs.partialApproval.id}/activity`),
    );

    expect(notes).toMatchObject([{ text: 'Locking nut is in the glovebox' }]);
  });

  it('stays assigned to its mechanic', async () => {
    const counts = await readBody(clients.mechanic.get('/jobs/counts').query({ locationId }));

    expect(counts.assignedCount).toBe(1);
  });
});

describe('released invoices', () => {
  it('keep their status, total and balance', async () => {
    expect(await listAllItems(clients.admin, '/invoices', { locationId })).toMatchObject([
      { number: 'INV-000006', status: 'unpaid', total: 357.23, balance: 357.23 },
      { number: 'INV-000005', status: 'void', total: 378.88, balance: 0 },
      { number: 'INV-000004', status: 'partial', total: 378.88, balance: 50 },
      { number: 'INV-000003', status: 'partial', total: 378.88, balance: 278.88 },
      { number: 'INV-000002', status: 'unpaid', total: 378.88, balance: 378.88 },
      { number: 'INV-000001', status: 'paid', total: 111.5, balance: 0 },
    ]);
  });

  it('keep their payments and refunds', async () => {
    const { invoice } = await getJob('refund');

    const { payments } = await readBody(clients.admin.get(`/invoices/${invoice.id}`));

    expect(payments).toMatchObject([
      { kind: 'payment', amount: 378.88 },
      { kind: 'refund', amount: 50, note: 'Pads under warranty' },
    ]);
  });

  it('show the reissue on the job of a void invoice', async () => {
    expect((await getJob('reissuedInvoice')).invoice.number).toBe('INV-000006');
  });
});

describe('a released garage', () => {
  it('keeps its stock quantities', async () => {
    expect(await listAllItems(clients.admin, '/parts', { locationId })).toMatchObject([
      { sku: 'BP-100', qty: 9 },
      { sku: 'OIL-5W30', qty: 35.5 },
      { sku: 'OF-200', qty: 5 },
    ]);
  });

  it('keeps the parts of a service', async () => {
    const [service] = await listAllItems(clients.admin, '/services');

    expect(service.parts).toMatchObject([
      { sku: 'OF-200', qty: 1 },
      { sku: 'OIL-5W30', qty: 4.5 },
    ]);
  });

  it('keeps two vehicles whose plates differ only by a hyphen', async () => {
    const { customerId } = await getJob('received');

    const { items } = await readBody(clients.admin.get(`/customers/${customerId}/vehicles`));

    expect(new Set(items.map((vehicle) => vehicle.plate))).toEqual(
      new Set(['ABC-1234', 'ABC1234']),
    );
  });
});
