import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import {
  buildVehicleInput,
  correctCustomerPhone,
  createCustomer,
  createCustomerVehicle,
  createOwnVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { requestImport } from '../factories/imports.js';
import { requestVehicleMerge } from '../factories/merges.js';
import { createOwner, requestPhoneCode, signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

describe('a customer import', () => {
  function requestCustomerImport({ user }, ...otherRows) {
    const rows = [
      'Name,Phone,Plate,Make,Model,Year',
      `Alex Morgan,${user.phone},IMP1,Mazda,3,2018`,
      ...otherRows,
    ];
    return requestImport(admin, 'customers', rows.join('\n'));
  }

  it('does not deadlock with a new vehicle of the account that it links', async () => {
    const owner = await createOwner(server);
    const { id } = await createBookingRequest(owner, admin);
    const customer = await correctCustomerPhone(
      admin,
      await readBody(admin.get(`/bookings/${id}`)),
    );

    const responses = await overlapRequests(
      server,
      requestCustomerImport(owner, `${customer.name},${customer.phone},,,,`),
      admin.post(`/customers/${customer.id}/vehicles`).send(buildVehicleInput({ plate: 'NEW1' })),
      'vehicle_tombstones',
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 201]);
  });

  it("does not deadlock with the confirmation of a customer's phone", async () => {
    const owner = await signUpUser(server);
    await createCustomer(admin, { name: owner.user.name, phone: owner.user.phone });
    const code = await requestPhoneCode(owner);

    const responses = await overlapRequests(
      server,
      requestCustomerImport(owner),
      owner.post('/me/phone/confirmation').send({ code }),
      'vehicles',
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});

describe('a history import', () => {
  let customerId;
  let vehicle;

  beforeEach(async () => {
    ({ id: customerId } = await createCustomer(admin));
    vehicle = await createCustomerVehicle(admin, customerId);
  });

  function requestHistoryImport() {
    return requestImport(
      admin,
      'history',
      `Plate,Date,Work\n${vehicle.plate},2020-03-13,Oil change`,
    );
  }

  it('stores no entry for a vehicle that is being deleted', async () => {
    const responses = await overlapRequests(
      server,
      admin.delete(`/customers/${customerId}/vehicles/${vehicle.id}`),
      requestHistoryImport(),
      'audit_entries',
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 200]);
    expect(responses[1].body).toMatchObject({ createdCount: 0, existingCount: 0 });
  });

  it('keeps the entries of a vehicle that is merged before it commits', async () => {
    const { id: vehicleId } = await createCustomerVehicle(admin, customerId, { plate: 'KEPT1' });

    const responses = await overlapRequests(
      server,
      requestHistoryImport(),
      requestVehicleMerge(admin, { customerId, vehicleId }, vehicle.id),
      'audit_entries',
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    const { items } = await readBody(
      admin.get(`/customers/${customerId}/vehicles/${vehicleId}/imported-services`),
    );
    expect(items).toMatchObject([{ description: 'Oil change' }]);
  });
});

it('rejects a log import for a vehicle that its owner is deleting', async () => {
  const owner = await signUpUser(server);
  const { id } = await createOwnVehicle(owner);
  const content = Buffer.from('Date,Description,Cost\n2020-03-13,Wipers,20');

  const responses = await overlapRequests(
    server,
    owner.delete(`/me/vehicles/${id}`),
    owner.post(`/me/vehicles/${id}/imports`).attach('file', content, 'import'),
    'vehicle_tombstones',
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 404]);
});
