import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest, requestBookingStatus } from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { confirmPhone, createOwner, signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

it("reuses a linked owner's customer and vehicle", async () => {
  const owner = await createOwner(server);
  const { customerId, vehicleId } = await createOwnerJob(admin, owner);

  await createBookingRequest(owner, admin);

  expect(await listAllItems(admin, '/bookings')).toMatchObject([{ customerId, vehicleId }]);
});

describe('an owner whose number is unconfirmed', () => {
  let owner;

  beforeEach(async () => {
    owner = await signUpUser(server);
  });

  it('does not gain the jobs of the customer with that number', async () => {
    await createOwnerJob(admin, owner);

    await createBookingRequest(owner, admin);

    expect(await listAllItems(owner, '/me/jobs')).toEqual([]);
  });

  it('is not found by phone', async () => {
    await createBookingRequest(owner, admin);

    expect(await listAllItems(admin, '/customers', { search: owner.user.phone })).toEqual([]);
  });

  it('gets no SMS', async () => {
    await readBody(owner.patch('/me').send({ smsOptIn: true }));

    await readBody(
      requestBookingStatus(admin, await createBookingRequest(owner, admin), 'confirmed'),
    );

    expect(await listSentMessages(server, owner.user.phone)).toEqual([]);
  });

  it('stays hidden from the account that confirms that number', async () => {
    await createBookingRequest(owner, admin);

    const numberHolder = await createOwner(server, { phone: owner.user.phone });

    expect(await listAllItems(numberHolder, '/me/bookings')).toEqual([]);
  });

  it('is found by phone after confirming it', async () => {
    await createBookingRequest(owner, admin);

    await confirmPhone(owner);

    expect(await listAllItems(admin, '/customers', { search: owner.user.phone })).toMatchObject([
      { isPhoneUnconfirmed: false },
    ]);
  });
});
