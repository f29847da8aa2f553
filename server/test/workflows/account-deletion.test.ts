import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  requestAccountDeletion,
  requestGarageClosure,
  requestSignIn,
} from '../factories/account-lifecycle.js';
import { createBookingRequest } from '../factories/bookings.js';
import { createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createStaffMember } from '../factories/staff.js';
import { buildSignUpInput, createOwner } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

describe("deleting an owner's account", () => {
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
  });

  it('rejects a wrong password', async () => {
    expect((await requestAccountDeletion(owner, 'wrong')).body.code).toBe('WRONG_PASSWORD');
  });

  it('ends the session', async () => {
    await readBody(requestAccountDeletion(owner));

    expect((await owner.get('/me')).status).toBe(401);
  });

  it('closes the open sockets', async () => {
    const { socket } = await subscribeToChanges(server, { sessionToken: owner.token });

    await Promise.all([once(socket, 'close'), readBody(requestAccountDeletion(owner))]);

    expect(socket.readyState).toBe(socket.CLOSED);
  });

  it('refuses a later sign-in', async () => {
    await readBody(requestAccountDeletion(owner));

    expect((await requestSignIn(server, owner.user.email)).body.code).toBe('INVALID_CREDENTIALS');
  });

  it('frees the email', async () => {
    await readBody(requestAccountDeletion(owner));

    const response = await createApiClient(server)
      .post('/auth/signup')
      .send(buildSignUpInput({ email: owner.user.email }));

    expect(response.status).toBe(201);
  });

  it("unlinks the garage's customer", async () => {
    const { customerId } = await createOwnerJob(admin, owner);

    await readBody(requestAccountDeletion(owner));

    expect((await readBody(admin.get(`/customers/${customerId}`))).linkedUserId).toBeNull();
  });

  it('prevents a new link through the phone number', async () => {
    await readBody(requestAccountDeletion(owner));

    expect((await createCustomer(admin, { phone: owner.user.phone })).linkedUserId).toBeNull();
  });

  it('cancels future bookings', async () => {
    const booking = await createBookingRequest(owner, admin);

    await readBody(requestAccountDeletion(owner));

    expect((await readBody(admin.get(`/bookings/${booking.id}`))).status).toBe('cancelled');
  });
});

describe("deleting an admin's account", () => {
  it('is refused for the last admin', async () => {
    expect((await requestAccountDeletion(admin)).body.code).toBe('LAST_ADMIN');
  });

  it('succeeds when another admin exists', async () => {
    await createStaffMember(admin, { role: 'admin' });

    expect((await requestAccountDeletion(admin)).status).toBe(204);
  });

  it('succeeds after the garage is closed', async () => {
    await readBody(requestGarageClosure(admin));

    expect((await requestAccountDeletion(admin)).status).toBe(204);
  });
});
