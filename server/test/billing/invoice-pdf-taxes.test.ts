import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { LABOUR_LINE, PART_LINE } from '../factories/estimates.js';
import { createJob } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const NO_AMOUNT = { qty: undefined, unitPrice: undefined };

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function readInvoiceText(extraLines = []) {
  const invoice = await createInvoice(admin, {
    job,
    lines: [LABOUR_LINE, PART_LINE, ...extraLines],
  });
  return readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));
}

it.each([
  [
    { kind: 'sublet', description: 'Machining', qty: 1, unitPrice: 40 },
    'Machining 1 $40.00 $40.00',
  ],
  [
    { ...NO_AMOUNT, kind: 'fee', description: 'Supplies', ratePct: 10, maxAmount: 8 },
    'Supplies 10% $8.00 Up to $8.00',
  ],
  [{ ...NO_AMOUNT, kind: 'discount', description: 'Loyalty', ratePct: 10 }, 'Loyalty 10% -$12.00'],
])('prints the line %j as "%s"', async (line, expectedText) => {
  expect(await readInvoiceText([line])).toContain(expectedText);
});

it('prints each of several taxes with its taxable amount', async () => {
  const taxes = [
    { name: 'GST', ratePct: 5, lineKinds: ['labour', 'part'] },
    { name: 'PST', ratePct: 7, lineKinds: ['part'] },
  ];
  await readBody(admin.patch(`/locations/${job.locationId}`).send({ taxes }));

  expect(await readInvoiceText()).toContain(
    'Subtotal $120.00 GST 5% on $120.00 $6.00 PST 7% on $30.00 $2.10 Total (CAD) $128.10',
  );
});

it.each([
  [true, false, 'Before tax $100.00 VAT 20% on $100.00, included $20.00 Total (CAD) $120.00'],
  [true, true, '$30.00 Exempt from VAT 20% -$20.00 Total (CAD) $100.00'],
  [false, true, 'Subtotal $120.00 Tax exempt $0.00 Total (CAD) $120.00'],
])(
  'prints the totals for isTaxInclusive %s and isTaxExempt %s',
  async (isTaxInclusive, isTaxExempt, expectedText) => {
    await readBody(
      admin.patch(`/garages/${admin.garage.id}`).send({ taxName: 'VAT', isTaxInclusive }),
    );
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ isTaxExempt }));

    expect(await readInvoiceText()).toContain(expectedText);
  },
);

it('prints an automatic fee after the other fees', async () => {
  const automaticFees = [{ description: 'Supplies', ratePct: 5 }];
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ automaticFees }));
  job = await createJob(admin, {
    customerId: job.customerId,
    newCustomer: undefined,
    vehicle: { plate: 'NEWER1' },
  });

  const text = await readInvoiceText([{ kind: 'fee', description: 'Disposal' }]);

  expect(text).toMatch(/Disposal .* Supplies/);
});
