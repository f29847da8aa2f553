import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking } from '../factories/bookings.js';
import {
  buildCustomerInput,
  createCustomer,
  createCustomerVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import { createOwnerJob } from '../factories/jobs.js';
import { requestCustomerMerge, requestTransfer } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const VIN = '1HGCM82633A004352';

const server = useTestServer();
let admin;
let seller;
let buyer;
let sellerJob;
let newCustomerId;

beforeEach(async () => {
  [admin, seller, buyer] = await Promise.all([
    createGarage(server),
    createOwner(server),
    createOwner(server),
  ]);
  sellerJob = await createOwnerJob(admin, seller, { vehicle: { vin: VIN } });
  await deliverJob(admin, sellerJob, { nextService: {} });
  newCustomerId = (await createCustomer(admin, { phone: buyer.user.phone })).id;
});

function requestSale() {
  return requestTransfer(admin, sellerJob, { newCustomerId });
}

describe('after a transfer', () => {
  let buyerKey;

  beforeEach(async () => {
    buyerKey = { customerId: newCustomerId, vehicleId: (await readBody(requestSale())).id };
  });

  it("has archived the seller's row", async () => {
    const { vehicles } = await readBody(admin.get(`/customers/${sellerJob.customerId}`));

    expect(vehicles).toMatchObject([{ isArchived: true }]);
  });

  it("shows staff previousVehicleId on the buyer's row", async () => {
    const { vehicles } = await readBody(admin.get(`/customers/${newCustomerId}`));

    expect(vehicles).toMatchObject([{ vin: VIN, previousVehicleId: sellerJob.vehicleId }]);
  });

  it("adds the vehicle to the buyer's account", async () => {
    expect(await listAllItems(buyer, '/me/vehicles')).toMatchObject([{ vin: VIN }]);
  });

  it("hides the ID of the seller's row from the buyer", async () => {
    expect((await buyer.get('/me/vehicles')).text).not.toContain(sellerJob.vehicleId);
  });

  it("has ended the seller's reminder", async () => {
    expect(await listAllItems(seller, '/me/reminders', { isOpen: true })).toEqual([]);
  });

  it.each(['/me/jobs', '/me/service-records', '/me/reminders'])(
    'leaves %s of the buyer empty',
    async (path) => {
      expect(await listAllItems(buyer, path)).toEqual([]);
    },
  );

  it('shows staff the jobs of both owners', async () => {
    const { id } = await createRepeatJob(admin, buyerKey);

    const path = `/customers/${newCustomerId}/vehicles/${buyerKey.vehicleId}/jobs`;

    expect(await listAllItems(admin, path)).toMatchObject([{ id }, { id: sellerJob.id }]);
  });

  it('shows the seller only their own job', async () => {
    await createRepeatJob(admin, buyerKey);

    expect(await listAllItems(seller, '/me/jobs')).toMatchObject([{ id: sellerJob.id }]);
  });

  it("refuses a second transfer of the seller's row", async () => {
    expect((await requestSale()).body.code).toBe('VEHICLE_TRANSFERRED');
  });

  it("restores the seller's row in a transfer back", async () => {
    const request = requestTransfer(admin, buyerKey, { newCustomerId: sellerJob.customerId });

    expect(await readBody(request)).toMatchObject({
      id: sellerJob.vehicleId,
      isArchived: false,
      previousVehicleId: buyerKey.vehicleId,
    });
  });

  it('creates no cycle of previousVehicleId in a transfer back', async () => {
    await readBody(requestTransfer(admin, buyerKey, { newCustomerId: sellerJob.customerId }));

    const { vehicles } = await readBody(admin.get(`/customers/${newCustomerId}`));

    expect(vehicles).toMatchObject([{ previousVehicleId: null }]);
  });

  it('keeps one active row when the seller and buyer merge', async () => {
    await readBody(admin.patch(`/customers/${newCustomerId}`).send({ phone: null }));

    const request = requestCustomerMerge(admin, newCustomerId, sellerJob.customerId);

    expect((await readBody(request)).vehicles).toMatchObject([
      { isArchived: false, previousVehicleId: null },
    ]);
  });
});

it('creates the buyer from newCustomer', async () => {
  const newCustomer = buildCustomerInput({ name: 'Imani Okafor' });

  await readBody(requestTransfer(admin, sellerJob, { newCustomer }));

  expect(await listAllItems(admin, '/customers', { search: 'Okafor' })).toMatchObject([
    { plates: ['CKTR482'] },
  ]);
});

it("reuses the buyer's row with the same plate", async () => {
  const { id } = await createCustomerVehicle(admin, newCustomerId, { plate: 'CKTR-482' });

  expect(await readBody(requestSale())).toMatchObject({
    id,
    previousVehicleId: sellerJob.vehicleId,
  });
});

it('refuses a vehicle with an open job', async () => {
  await createRepeatJob(admin, sellerJob);

  expect((await requestSale()).body.code).toBe('HAS_OPEN_RECORDS');
});

it('refuses a vehicle with an open booking', async () => {
  await createBooking(admin, { customerId: sellerJob.customerId, vehicleId: sellerJob.vehicleId });

  expect((await requestSale()).body.code).toBe('HAS_OPEN_RECORDS');
});

it('refuses the seller as the buyer', async () => {
  newCustomerId = sellerJob.customerId;

  expect((await requestSale()).body.fieldErrors).toHaveProperty('newCustomerId');
});

it('answers 404 for a buyer of another garage', async () => {
  newCustomerId = (await createCustomer(await createGarage(server))).id;

  expect((await requestSale()).status).toBe(404);
});
