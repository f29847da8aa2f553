import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { createCustomer, createCustomerVehicle, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { createJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let customer;
let vehicle;
let paths;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  customer = await createCustomer(admin, { phone: owner.user.phone });
  vehicle = await createCustomerVehicle(admin, customer.id, { plate: 'AB12CD' });
  paths = {
    customer: `/customers/${customer.id}`,
    vehicle: `/customers/${customer.id}/vehicles/${vehicle.id}`,
  };
});

function requestArchiveState(path, isArchived = true) {
  return admin.put(`${path}/archive`).send({ isArchived });
}

function openJob() {
  return createJob(admin, { customerId: customer.id, vehicleId: vehicle.id });
}

describe('an archived customer', () => {
  beforeEach(async () => {
    await requestArchiveState(paths.customer).expect(204);
  });

  it('is absent from the list', async () => {
    expect(await listAllItems(admin, '/customers')).toEqual([]);
  });

  it.each([{ search: 'noor' }, { isArchived: true }])('is listed for %o', async (query) => {
    expect(await listAllItems(admin, '/customers', query)).toMatchObject([{ isArchived: true }]);
  });

  it('keeps its phone number unique', async () => {
    const response = await admin.post('/customers').send({ name: 'Ann', phone: customer.phone });

    expect(response.body.code).toBe('DUPLICATE_CUSTOMER_PHONE');
  });

  it('is restored by a booking from its account', async () => {
    await createBookingRequest(owner, admin);

    expect(await listAllItems(admin, '/customers')).toMatchObject([{ id: customer.id }]);
  });
});

describe('an archived vehicle', () => {
  beforeEach(async () => {
    await requestArchiveState(paths.vehicle).expect(204);
  });

  it('does not match its customer', async () => {
    expect(await listAllItems(admin, '/customers', { search: 'ab12' })).toEqual([]);
  });

  it('is found by the vehicle search', async () => {
    expect(await listAllItems(admin, '/vehicles', { search: 'ab12' })).toMatchObject([
      { isArchived: true },
    ]);
  });

  it('cannot be restored after another vehicle took its plate', async () => {
    await createCustomerVehicle(admin, customer.id, { plate: 'AB-12CD' });

    expect((await requestArchiveState(paths.vehicle, false)).body.code).toBe('DUPLICATE_PLATE');
  });

  it('stays in the list of its owner', async () => {
    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ isArchived: false }]);
  });
});

describe.each(['customer', 'vehicle'])('a %s', (recordType) => {
  it('can be restored', async () => {
    await requestArchiveState(paths[recordType]).expect(204);

    await readBody(requestArchiveState(paths[recordType], false));

    expect(await listAllItems(admin, '/customers')).toMatchObject([{ plates: ['AB12CD'] }]);
  });

  it('is restored by a new job', async () => {
    await requestArchiveState(paths[recordType]).expect(204);

    await openJob();

    expect(await listAllItems(admin, '/customers')).toMatchObject([{ plates: ['AB12CD'] }]);
  });

  it('cannot be archived with an open job', async () => {
    await openJob();

    expect((await requestArchiveState(paths[recordType])).body.code).toBe('HAS_OPEN_RECORDS');
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isArchived %s has %i rows in Service due', async (isArchived, rowCount) => {
    await deliverJob(admin, await openJob(), { nextService: { dueOdometer: 50_100 } });

    await readBody(requestArchiveState(paths[recordType], isArchived));

    expect(await listAllItems(admin, '/customers', { isServiceDue: true })).toHaveLength(rowCount);
  });

  it('cannot be deleted with a closed job', async () => {
    await deliverJob(admin, await openJob());

    expect((await admin.delete(paths[recordType])).body.code).toBe('HAS_RECORDS');
  });

  it('is deleted without records', async () => {
    await admin.delete(paths[recordType]).expect(204);

    expect((await requestArchiveState(paths[recordType])).status).toBe(404);
  });

  it('is deleted together with the vehicle that linking gave the owner', async () => {
    await readBody(admin.delete(paths[recordType]));

    expect(await listAllItems(owner, '/me/vehicles')).toEqual([]);
  });
});

it('keeps the vehicle that an owner added when its customer is deleted', async () => {
  const { id, plate } = await createOwnVehicle(owner);
  await createCustomerVehicle(admin, customer.id, { plate });

  await admin.delete(paths.customer).expect(204);

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ id }]);
});

it('does not archive a customer with a requested booking', async () => {
  await createBookingRequest(owner, admin);

  expect((await requestArchiveState(paths.customer)).body.code).toBe('HAS_OPEN_RECORDS');
});
