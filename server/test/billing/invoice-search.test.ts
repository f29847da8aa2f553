import { beforeAll, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createGarage(server);
  await createInvoice(admin);
  await createInvoice(admin);
});

it.each(['INV-000002', 'inv 2', '2'])('finds an invoice by "%s"', async (search) => {
  expect(await listAllItems(admin, '/invoices', { search })).toMatchObject([
    { number: 'INV-000002' },
  ]);
});

it.each(['JC-2', 'INV-3', '41655501430'])('finds no invoice by "%s"', async (search) => {
  expect(await listAllItems(admin, '/invoices', { search })).toEqual([]);
});
