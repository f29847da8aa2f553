import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const US_LOCATION = {
  town: 'Austin',
  countryCode: 'US',
  lat: 30.25,
  lng: -97.77,
  timeZone: 'America/Chicago',
};

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server, { currency: 'USD', location: US_LOCATION });
});

async function createChequeInvoice() {
  const invoice = await createInvoice(admin);
  await readBody(
    admin.post(`/invoices/${invoice.id}/payments`).send({ amount: 10, method: 'cheque' }),
  );
  return invoice;
}

it('uses US spelling in the default checklist', async () => {
  const { itemNames } = await readBody(admin.get('/checklist'));

  expect(itemNames).toContain('Front tires');
});

it('keeps the spelling of a stored checklist', async () => {
  await readBody(admin.put('/checklist').send({ itemNames: ['Tyres'] }));

  expect(await readBody(admin.get('/checklist'))).toEqual({ itemNames: ['Tyres'] });
});

it('uses US spelling in an invoice PDF', async () => {
  const { id } = await createChequeInvoice();

  expect(await readPdfText(admin.get(`/invoices/${id}/pdf`))).toMatch(/Labor \$.*Check payment/);
});

it('uses US spelling in a report', async () => {
  await createChequeInvoice();

  expect(await readPdfText(admin.get('/reports/takings/pdf'))).not.toMatch(/cheque|takings/i);
});

it('uses US spelling in a stage message', async () => {
  const owner = await createOwner(server);
  const job = await createOwnerJob(admin, owner);

  await readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold' }));

  const [notification] = await listAllItems(owner, '/me/notifications');
  expect(notification.text).toContain('has been canceled');
});
