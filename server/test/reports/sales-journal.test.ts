import { beforeAll, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { readExportRows } from '../factories/exports.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { buildTax, CANADIAN_TAXES, setLocationTaxes } from '../factories/pricing.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };

const server = useTestServer();
let admin;

// Each invoice has 90.00 of labour and 30.00 of parts. Toronto is five hours behind UTC.
beforeAll(async () => {
  server.clock.setTime('2026-02-01T04:30:00Z');
  admin = await createGarage(server);
  await setLocationTaxes(admin, CANADIAN_TAXES);
  const voidedInvoice = await createInvoice(admin);
  const creditedInvoice = await createInvoice(admin);
  server.clock.setTime('2026-02-01T05:30:00Z');
  await readBody(requestVoid(admin, voidedInvoice));
  server.clock.setTime('2026-02-02T15:00:00Z');
  await issueCreditNote(admin, creditedInvoice, { amount: 64.05 });
  server.clock.setTime('2026-02-03T15:00:00Z');
  await setLocationTaxes(admin, [buildTax('HST', 13)]);
  await createInvoice(admin);
});

function sumColumn(rows, header) {
  return rows.reduce((sum, row) => sum + Math.round(Number(row[header]) * 100), 0) / 100;
}

it('keeps an invoice in its month after a later void', async () => {
  const amounts = { 'GST 5%': '6', 'PST 7%': '2.1', 'PST 7% Base': '30', Total: '128.1' };

  expect(await readExportRows(admin, 'sales-journal', JANUARY)).toMatchObject([
    { Date: '2026-01-31', Type: 'Invoice', Number: 'INV-000001', ...amounts },
    { Date: '2026-01-31', Type: 'Invoice', Number: 'INV-000002', ...amounts },
  ]);
});

it('writes a void and a credit note as negative rows on their own dates', async () => {
  expect(await readExportRows(admin, 'sales-journal', FEBRUARY)).toMatchObject([
    { Date: '2026-02-01', Type: 'Void', Number: 'INV-000001', 'GST 5%': '-6', Total: '-128.1' },
    { Date: '2026-02-02', Type: 'Credit Note', Invoice: 'INV-000002', 'PST 7%': '-1.05' },
    { Date: '2026-02-03', Type: 'Invoice', 'GST 5%': '', 'HST 13%': '15.6' },
  ]);
});

it.each([JANUARY, FEBRUARY])('sums to the Sales report for %j', async (range) => {
  const rows = await readExportRows(admin, 'sales-journal', range);

  const report = await readBody(admin.get('/reports/sales').query(range));

  expect(report).toMatchObject({
    subtotal: sumColumn(rows, 'Subtotal'),
    tax: sumColumn(rows, 'Total Tax'),
    total: sumColumn(rows, 'Total'),
    taxes: report.taxes.map(({ name, ratePct }) => ({
      amount: sumColumn(rows, `${name} ${ratePct}%`),
      taxableAmount: sumColumn(rows, `${name} ${ratePct}% Base`),
    })),
  });
});

it("omits another garage's documents and taxes", async () => {
  const otherAdmin = await createGarage(server);

  const { text } = await otherAdmin.get('/exports/sales-journal').expect(200);

  expect(text).not.toMatch(/INV-|GST/);
});

it('keeps a tax name with a formula and a quote as text', async () => {
  const otherAdmin = await createGarage(server, { taxName: "=A1'" });
  await createInvoice(otherAdmin);

  expect(await readExportRows(otherAdmin, 'sales-journal')).toMatchObject([{ "'=A1' 20%": '24' }]);
});
