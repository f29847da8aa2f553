import { beforeEach, expect, it } from 'vitest';
import {
  buildCustomerInput,
  createCustomer,
  createCustomerVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob } from '../factories/jobs.js';
import { listAllItems } from '../support/api-client.js';
import { runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function listCustomerNames(query) {
  const customers = await listAllItems(admin, '/customers', query);
  return customers.map((customer) => customer.name);
}

it("reads a national phone number in the location's country", async () => {
  const customer = await createCustomer(admin, { phone: '(416) 555-0142' });

  expect(customer.phone).toBe('+14165550142');
});

it('rejects a second customer with the same phone number', async () => {
  await createCustomer(admin, { phone: '+14165550142' });

  const response = await admin
    .post('/customers')
    .send(buildCustomerInput({ phone: '416 555 0142' }));

  expect(response.body.code).toBe('DUPLICATE_CUSTOMER_PHONE');
});

it.each(['renee', 'DUBOIS', '(416) 555-0142', 'ab 12', 'du', 'ab', '41', 'bois'])(
  'finds a customer by "%s"',
  async (search) => {
    const customer = await createCustomer(admin, { name: 'Renée Dubois', phone: '+14165550142' });
    await createCustomerVehicle(admin, customer.id, { plate: 'AB12CD' });
    await createCustomer(admin);

    expect(await listCustomerNames({ search })).toEqual(['Renée Dubois']);
  },
);

it('does not match a two-character term inside a word', async () => {
  await createCustomer(admin, { name: 'Mei Li' });
  await createCustomer(admin, { name: 'Olivia Collins' });

  expect(await listCustomerNames({ search: 'li' })).toEqual(['Mei Li']);
});

it('pages the list by name, regardless of case and accents', async () => {
  await Promise.all(['Zoe', 'émile', 'Ann', 'Ann'].map((name) => createCustomer(admin, { name })));

  expect(await listCustomerNames({ limit: 1 })).toEqual(['Ann', 'Ann', 'émile', 'Zoe']);
});

it('filters by a due next service', async () => {
  await advanceJob(admin, await createJob(admin, { customer: { name: 'Due' } }), 'delivered');
  server.clock.advanceMinutes(170 * 24 * 60);
  await advanceJob(admin, await createJob(admin, { customer: { name: 'Not due' } }), 'delivered');

  await runScheduledTask(server, 'check_due_reminders');

  expect(await listCustomerNames({ isServiceDue: true })).toEqual(['Due']);
});

it('clears an email that is updated to blank text', async () => {
  const customer = await createCustomer(admin, { email: 'noor@example.com', address: '1 Bay St' });

  const response = await admin.patch(`/customers/${customer.id}`).send({ email: ' ' });

  expect(response.body).toEqual({ ...customer, email: null });
});
