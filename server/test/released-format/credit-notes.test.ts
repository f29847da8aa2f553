import { expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';

const clients = useReleasedServer();

it('credits a released invoice line by line to its stored total', async () => {
  const { admin } = clients;
  const [invoice] = await listAllItems(admin, '/invoices', { search: 'INV-3' });
  const { lines } = await readBody(admin.get(`/invoices/${invoice.id}`));

  for (const { id } of lines.filter((line) => line.netAmount > 0)) {
    await issueCreditNote(admin, invoice, { lineIds: [id], refundMethod: 'cash' });
  }

  expect(await readBody(admin.get(`/invoices/${invoice.id}`))).toMatchObject({
    credited: 378.88,
    paid: 0,
    balance: 0,
  });
});
