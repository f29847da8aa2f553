import { beforeAll, describe, expect, it } from 'vitest';
import { exportKindSchema } from '../../src/reports/exports/exports.schemas.js';
import { issueCreditNote } from '../factories/credit-notes.js';
import { readExportRows } from '../factories/exports.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { createPart } from '../factories/parts.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeAll(async () => {
  // 23:30 on 31 January in Toronto.
  server.clock.setTime('2026-02-01T04:30:00Z');
  admin = await createGarage(server);
  await createPart(admin);
  const invoice = await recordPayment(admin, await createInvoice(admin), 10);
  await issueCreditNote(admin, invoice, { amount: 10 });
});

describe.each(exportKindSchema.options)('%s', (kind) => {
  it("includes the records of the location's date", async () => {
    const rows = await readExportRows(admin, kind, { from: '2026-01-31', to: '2026-01-31' });

    expect(rows).not.toEqual([]);
  });

  it.each([{ from: '2026-02-01' }, { to: '2026-01-30' }])('is empty for %j', async (range) => {
    expect(await readExportRows(admin, kind, range)).toEqual([]);
  });
});

it('rejects a range that ends before it starts', async () => {
  const { body } = await admin.get('/exports/jobs?from=2026-02-01&to=2026-01-31').expect(400);

  expect(body.fieldErrors).toHaveProperty('to');
});
