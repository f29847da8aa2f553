import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { correctCustomerPhone, createCustomer, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { getFirstOwnVehicle } from '../factories/history.js';
import { advanceJob, createOwnerJob } from '../factories/jobs.js';
import { requestCustomerMerge } from '../factories/merges.js';
import {
  changePhone,
  confirmPhone,
  createOwner,
  generatePhone,
  signUpUser,
} from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const VIN = '1HGCM82633A004352';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
});

function getCustomer() {
  return readBody(admin.get(`/customers/${job.customerId}`));
}

function listConflicts(query = {}) {
  return listAllItems(admin, '/phone-conflicts', query);
}

describe("a linked owner's new phone", () => {
  let phone;

  beforeEach(async () => {
    owner = await createOwner(server);
    job = await createOwnerJob(admin, owner);
    phone = generatePhone();
  });

  it('reaches the garage when it is confirmed', async () => {
    await changePhone(owner, phone);

    expect(await getCustomer()).toMatchObject({ phone, isPhoneUnconfirmed: false });
  });

  it('does not reach the garage while it is unconfirmed', async () => {
    await readBody(owner.patch('/me').send({ phone }));

    expect((await getCustomer()).phone).toBe(job.customerPhone);
  });

  it('receives the SMS of a job whose vehicle is not linked', async () => {
    await readBody(owner.patch('/me').send({ smsOptIn: true }));
    await readBody(owner.delete(`/me/vehicles/${(await getFirstOwnVehicle(owner)).id}`));
    await changePhone(owner, phone);

    await advanceJob(admin, job, 'ready');

    expect((await listSentMessages(server, phone)).at(-1).text).toContain(job.trackingUrl);
  });

  it('is flagged as unmergeable when the customer of another account has it', async () => {
    await createOwnerJob(admin, await createOwner(server, { phone }));

    await changePhone(owner, phone);

    expect(await listConflicts()).toMatchObject([{ hasDifferentAccounts: true }]);
  });

  describe('that another customer has', () => {
    let otherCustomerId;

    beforeEach(async () => {
      otherCustomerId = (await createCustomer(admin, { phone })).id;
      await changePhone(owner, phone);
    });

    it('is flagged', async () => {
      expect(await listConflicts({ customerId: otherCustomerId })).toMatchObject([
        { phone, customerId: job.customerId, otherCustomerId },
      ]);
    });

    it('is no longer flagged after a merge', async () => {
      await readBody(requestCustomerMerge(admin, job.customerId, otherCustomerId));

      expect(await listConflicts()).toEqual([]);
    });

    it("is confirmed after a correction of the other customer's phone", async () => {
      await correctCustomerPhone(admin, { customerId: otherCustomerId });

      expect(await getCustomer()).toMatchObject({ phone, isPhoneUnconfirmed: false });
    });

    it('is confirmed after the deletion of the other customer', async () => {
      await readBody(admin.delete(`/customers/${otherCustomerId}`));

      expect(await getCustomer()).toMatchObject({ phone, isPhoneUnconfirmed: false });
    });

    it('can be corrected to a number that receives SMS', async () => {
      expect((await correctCustomerPhone(admin, job)).isPhoneUnconfirmed).toBe(false);
    });
  });
});

describe('a booking before the confirmation', () => {
  beforeEach(async () => {
    owner = await signUpUser(server);
    job = await createOwnerJob(admin, owner, { vehicle: { vin: VIN } });
  });

  async function bookVehicle(vehicle) {
    await createOwnVehicle(owner, vehicle);
    await createBookingRequest(owner, admin);
  }

  it.each([{ plate: 'CKTR-482' }, { plate: 'NEW123', vin: VIN }])(
    'merges the customers that share %o',
    async (vehicle) => {
      await bookVehicle(vehicle);

      await confirmPhone(owner);

      expect(await listAllItems(admin, '/customers')).toMatchObject([
        { id: job.customerId, plates: [expect.any(String)], isPhoneUnconfirmed: false },
      ]);
    },
  );

  it.each(['/me/vehicles', '/me/bookings', '/me/jobs'])(
    'leaves one item in %s after the merge',
    async (path) => {
      await bookVehicle({});

      await confirmPhone(owner);

      expect(await listAllItems(owner, path)).toHaveLength(1);
    },
  );

  it.each([{ plate: 'NEW123' }, { vin: '2HGFC2F59KH512345' }])(
    'is flagged for the different vehicle %o',
    async (vehicle) => {
      await bookVehicle(vehicle);

      await confirmPhone(owner);

      expect(await listConflicts()).toMatchObject([{ otherCustomerId: job.customerId }]);
    },
  );

  it('is not flagged while the phone is unconfirmed', async () => {
    await bookVehicle({});

    expect(await listConflicts()).toEqual([]);
  });
});
