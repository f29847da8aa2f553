import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { createJob, getTrackedJob } from '../factories/jobs.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const PAYMENT_OPTIONS = {
  paymentInstructions: 'Transfer to account 1234',
  paymentUrl: 'https://pay.example.com/northside',
};

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestUpdate(update) {
  return admin.patch(`/garages/${admin.garage.id}`).send(update);
}

it('keeps the settings of an issued invoice', async () => {
  await readBody(
    requestUpdate({ ...PAYMENT_OPTIONS, invoiceTitle: 'Tax invoice', invoiceFooter: 'Warranty' }),
  );
  const { id } = await createInvoice(admin);

  await readBody(requestUpdate({ invoiceTitle: 'Bill', invoiceFooter: '', paymentUrl: '' }));

  const { details } = await readBody(admin.get(`/invoices/${id}`));
  expect(details).toMatchObject({ ...PAYMENT_OPTIONS, title: 'Tax invoice', footer: 'Warranty' });
});

it('returns the current payment options to the customer', async () => {
  const job = await createJob(admin);
  await createInvoice(admin, { job });

  await readBody(requestUpdate(PAYMENT_OPTIONS));

  expect(await getTrackedJob(createApiClient(server), job)).toMatchObject(PAYMENT_OPTIONS);
});

it.each(['http://example.com', 'javascript:void(0)', 'example.com', 'https://user@example.com'])(
  'rejects paymentUrl %s',
  async (paymentUrl) => {
    const { body } = await requestUpdate({ paymentUrl }).expect(400);

    expect(body.fieldErrors).toHaveProperty('paymentUrl');
  },
);

describe('nextInvoiceNumber', () => {
  it('numbers the next invoice', async () => {
    await readBody(requestUpdate({ nextInvoiceNumber: 4711 }));

    expect((await createInvoice(admin)).number).toBe('INV-004711');
  });

  it('increments with each invoice', async () => {
    await createInvoice(admin);

    expect((await readBody(admin.get(`/garages/${admin.garage.id}`))).nextInvoiceNumber).toBe(2);
  });

  it('can be lowered until an invoice uses it', async () => {
    await createInvoice(admin);
    await readBody(requestUpdate({ nextInvoiceNumber: 47_110 }));

    await readBody(requestUpdate({ nextInvoiceNumber: 2 }));

    expect((await createInvoice(admin)).number).toBe('INV-000002');
  });

  it('rejects the number of a void invoice', async () => {
    await readBody(requestVoid(admin, await createInvoice(admin)));

    const { body } = await requestUpdate({ nextInvoiceNumber: 1 }).expect(409);

    expect(body.code).toBe('INVOICE_NUMBER_TOO_LOW');
  });
});
