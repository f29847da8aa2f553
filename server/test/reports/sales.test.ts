import { beforeAll, describe, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { declineLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { APRIL, buildLine, createMonthEndLedger, MARCH } from './month-end-ledger.js';

const server = useTestServer();

function getSales(admin, query: object = { from: '2000-01-01' }) {
  return readBody(admin.get('/reports/sales').query(query));
}

/** In the order labour, part, fee, sublet. */
function listKindSubtotals({ byKind }) {
  return byKind.map(({ subtotal }) => subtotal);
}

describe('the month-end ledger', () => {
  let admin;
  let vancouverId;

  beforeAll(async () => {
    ({ admin, vancouverId } = await createMonthEndLedger(server));
  });

  it("keeps March's totals after a void and a credit note in April", async () => {
    expect(await getSales(admin, MARCH)).toMatchObject({ subtotal: 602, tax: 43.2, total: 645.2 });
  });

  it('counts the void and the credit note in April', async () => {
    expect(await getSales(admin, APRIL)).toMatchObject({
      invoicedSubtotal: 0,
      voidedSubtotal: -140,
      creditedSubtotal: -90,
      subtotal: -230,
      tax: -20.6,
      total: -250.6,
      grossProfit: -190,
    });
  });

  it.each([
    [MARCH, [390, 130, 10, 72]],
    [APRIL, [-100, -130, 0, 0]],
  ])('splits %o by line kind, after discounts', async (period, expectedSubtotals) => {
    expect(listKindSubtotals(await getSales(admin, period))).toEqual(expectedSubtotals);
  });

  it('lists each tax with its base', async () => {
    expect((await getSales(admin, MARCH)).taxes).toEqual([
      { name: 'GST', ratePct: 5, taxableAmount: 482, amount: 24.1 },
      { name: 'PST', ratePct: 7, taxableAmount: 130, amount: 9.1 },
      { name: 'Tax', ratePct: 20, taxableAmount: 50, amount: 10 },
    ]);
  });

  it('reverses each tax in April', async () => {
    expect((await getSales(admin, APRIL)).taxes).toEqual([
      { name: 'GST', ratePct: 5, taxableAmount: -230, amount: -11.5 },
      { name: 'PST', ratePct: 7, taxableAmount: -130, amount: -9.1 },
    ]);
  });

  it('separates exempt customers from untaxed lines', async () => {
    expect(await getSales(admin, MARCH)).toMatchObject({ exemptSubtotal: 60, untaxedSubtotal: 10 });
  });

  it('excludes a line without a cost from gross profit', async () => {
    expect(await getSales(admin, MARCH)).toMatchObject({
      cost: 110,
      uncostedLineCount: 1,
      uncostedSubtotal: 40,
      grossProfit: 602 - 110 - 40,
    });
  });

  it.each([
    [MARCH, 4, 150.5],
    [APRIL, 0, null],
    [{ from: MARCH.from, to: APRIL.to }, 3, 154],
  ])(
    'averages the invoices issued and not voided in %o',
    async (period, invoiceCount, averageInvoice) => {
      expect(await getSales(admin, period)).toMatchObject({ invoiceCount, averageInvoice });
    },
  );

  it('reports the share of quoted work that was approved', async () => {
    expect(await getSales(admin, MARCH)).toMatchObject({
      quotedTotal: 697.7,
      approvedTotal: 645.2,
      approvedPct: 92.5,
    });
  });

  it('lists the answered estimates', async () => {
    const answers = await listAllItems(admin, '/reports/sales/estimates', { ...MARCH, limit: 3 });

    expect(answers).toMatchObject([
      { customerName: 'Dev' },
      { customerName: 'Ben', quotedTotal: 202.3, approvedTotal: 149.8 },
      { customerName: 'Cora' },
      { customerName: 'Ada' },
    ]);
  });

  it('reports one location in its own time zone', async () => {
    expect((await getSales(admin, { to: '2027-03-31', locationId: vancouverId })).total).toBe(70);
  });

  it.each([
    [APRIL, ['CN-000001 -100.8', 'INV-000003 -149.8']],
    [{ ...APRIL, figure: 'void' }, ['INV-000003 -149.8']],
    [{ ...MARCH, figure: 'uncosted' }, ['INV-000003 149.8']],
    [{ ...MARCH, figure: 'exempt' }, ['INV-000002 60']],
    [{ ...MARCH, figure: 'sublet' }, ['INV-000001 365.4']],
    [{ ...MARCH, taxName: 'GST', taxRatePct: 5 }, ['INV-000003 149.8', 'INV-000001 365.4']],
  ])('pages through the entries that match %o', async (query, expectedRows) => {
    const entries = await listAllItems(admin, '/reports/sales/entries', { ...query, limit: 1 });

    expect(entries.map(({ number, total }) => `${number} ${total}`)).toEqual(expectedRows);
  });
});

it("counts a later void in its own week of Overview's revenue", async () => {
  const admin = await createGarage(server);
  server.clock.setTime('2027-03-10T12:00Z');
  const invoice = await createInvoice(admin);
  server.clock.setTime('2027-03-17T12:00Z');
  await readBody(requestVoid(admin, invoice));

  const { weeks } = await readBody(admin.get('/insights').query({ weekCount: 2 }));

  expect(weeks).toMatchObject([{ revenue: 120 }, { revenue: -120 }]);
});

it('reverses the cost of a void invoice', async () => {
  const admin = await createGarage(server);
  const invoice = await createInvoice(admin, { lines: [buildLine('part', 50, { unitCost: 30 })] });
  await readBody(requestVoid(admin, invoice));

  expect(await getSales(admin)).toMatchObject({ invoicedSubtotal: 50, cost: 0, grossProfit: 0 });
});

it.each([
  ['CAD', [83.33, 16.67, 10, 0]],
  ['JPY', [83, 17, 10, 0]],
])(
  'removes included tax from each line kind, in the decimals of %s',
  async (currency, expectedSubtotals) => {
    const admin = await createGarage(server, { currency, isTaxInclusive: true });
    await createInvoice(admin, {
      lines: [
        buildLine('labour', 100),
        buildLine('part', 20),
        buildLine('fee', 10, { taxable: false }),
      ],
    });

    expect(listKindSubtotals(await getSales(admin))).toEqual(expectedSubtotals);
  },
);

it('splits a credit of an amount over the line kinds in proportion', async () => {
  const admin = await createGarage(server);
  await issueCreditNote(admin, await createInvoice(admin), { amount: 48 });

  expect(listKindSubtotals(await getSales(admin))).toEqual([60, 20, 0, 0]);
});

it('nets each line kind of a fully credited invoice to zero', async () => {
  const admin = await createGarage(server);
  const invoice = await createInvoice(admin);
  await issueCreditNote(admin, invoice, { amount: 10 });
  await issueCreditNote(admin, invoice, { lineIds: [invoice.lines[1].id] });
  await issueCreditNote(admin, invoice, { amount: 98 });

  expect(listKindSubtotals(await getSales(admin))).toEqual([0, 0, 0, 0]);
});

it('counts a declined estimate as quoted and not approved', async () => {
  const admin = await createGarage(server);
  await declineLines(admin, await createJob(admin));

  expect(await getSales(admin)).toMatchObject({ quotedTotal: 144, approvedPct: 0 });
});
