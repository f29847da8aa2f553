import { beforeEach, expect, it } from 'vitest';
import { createBookingRequest, requestBookingStatus } from '../factories/bookings.js';
import { buildCustomerInput, createCustomer, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, buildJobInput, createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createOwner, requestPhoneCode, signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let booking;

beforeEach(async () => {
  admin = await createGarage(server);
  const owner = await createOwner(server);
  await createOwnerJob(admin, owner);
  const vehicle = await createOwnVehicle(owner, { plate: 'OWN1' });
  const bookingRequest = await createBookingRequest(owner, admin, { vehicleId: vehicle.id });
  booking = await readBody(requestBookingStatus(admin, bookingRequest, 'confirmed'));
});

/** Moves the booking's vehicle, with its bookings and jobs, to a new customer. */
function requestPhoneCorrection() {
  return admin
    .patch(`/customers/${booking.customerId}`)
    .send({ phone: buildCustomerInput().phone });
}

function requestJobCreation() {
  const { id: bookingId, customerId, vehicleId } = booking;
  return admin.post('/jobs').send(buildJobInput(admin, { bookingId, customerId, vehicleId }));
}

it('rejects the previous customerId of a job created during a phone correction', async () => {
  const responses = await overlapRequests(
    server,
    requestPhoneCorrection(),
    requestJobCreation(),
    'vehicles',
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 400]);
});

it('completes a phone correction that starts during a delivery', async () => {
  const job = await advanceJob(admin, await readBody(requestJobCreation()), 'ready');

  const responses = await overlapRequests(
    server,
    requestStageMove(admin, job, 'delivered'),
    requestPhoneCorrection(),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it("completes a phone confirmation that starts during its customer's deletion", async () => {
  const owner = await signUpUser(server);
  const customer = await createCustomer(admin, { phone: owner.user.phone });
  const code = await requestPhoneCode(owner);

  const responses = await overlapRequests(
    server,
    admin.delete(`/customers/${customer.id}`),
    owner.post('/me/phone/confirmation').send({ code }),
    'vehicles',
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 200]);
});
