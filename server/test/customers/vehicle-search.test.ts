import { beforeAll, expect, it } from 'vitest';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let customer;

beforeAll(async () => {
  admin = await createGarage(server);
  customer = await createCustomer(admin);
  for (const plate of ['AX48211', 'AX48207', 'CKTR900']) {
    await createCustomerVehicle(admin, customer.id, { plate });
  }
});

it('finds a vehicle and its customer by part of the plate', async () => {
  expect(await listAllItems(admin, '/vehicles', { search: 'tr-9' })).toMatchObject([
    { vehicle: { plate: 'CKTR900' }, customerId: customer.id, customerName: customer.name },
  ]);
});

it('pages the matches in plate order', async () => {
  const matches = await listAllItems(admin, '/vehicles', { search: 'ax', limit: 1 });

  expect(matches.map(({ vehicle }) => vehicle.plate)).toEqual(['AX48207', 'AX48211']);
});
