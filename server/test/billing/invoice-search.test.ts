import { beforeAll, describe, expect, it } from 'vitest';
import { MAX_SPARSE_MATCH_COUNT } from '../../src/customers/search/search.repository.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let unpaidInvoice;

async function createCustomerInvoice(name, plate) {
  const customerId = (await createCustomer(admin, { name, phone: null })).id;
  const vehicleId = (await createCustomerVehicle(admin, customerId, { plate })).id;
  return createInvoice(admin, { job: await createJob(admin, { customerId, vehicleId }) });
}

async function listNumbers(query) {
  return (await listAllItems(admin, '/invoices', query)).map((invoice) => invoice.number);
}

beforeAll(async () => {
  admin = await createGarage(server);
  await recordPayment(admin, await createCustomerInvoice('Noor Haddad', 'CKTR482'), 144);
  unpaidInvoice = await createCustomerInvoice('Pat Lee', '1BXL207');
});

it.each(['INV-000002', 'inv 2', '2', 'lee pat', 'bxl-207'])(
  'finds an invoice by "%s"',
  async (search) => {
    expect(await listNumbers({ search })).toEqual(['INV-000002']);
  },
);

it.each(['JC-2', 'INV-3', '41655501430'])('finds no invoice by "%s"', async (search) => {
  expect(await listNumbers({ search })).toEqual([]);
});

it('lists the match by number before a newer match by plate', async () => {
  expect(await listNumbers({ search: '1', limit: 1 })).toEqual(['INV-000001', 'INV-000002']);
});

it('finds an invoice by a term that very many customers match', async () => {
  await server.database.executeStatement(
    `INSERT INTO customers (garage_id, name, search_text)
     SELECT $1, 'Haddad', '!haddad' FROM generate_series(1, $2)`,
    [admin.garage.id, MAX_SPARSE_MATCH_COUNT],
  );

  expect(await listNumbers({ search: 'haddad' })).toEqual(['INV-000001']);
});

describe('isOverdue', () => {
  it('omits an invoice until its local due date has ended', async () => {
    server.clock.setTime(`${unpaidInvoice.dueDate}T22:30-05:00`);

    expect(await listNumbers({ isOverdue: true })).toEqual([]);
  });

  it('lists only the invoices with a balance after it', async () => {
    server.clock.setTime(`${unpaidInvoice.dueDate}T23:30-06:00`);

    expect(await listNumbers({ isOverdue: true })).toEqual(['INV-000002']);
  });
});
