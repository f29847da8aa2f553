import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MERGED_REFERENCES } from '../../src/customers/merged-references.repository.js';
import { createBooking } from '../factories/bookings.js';
import { correctCustomerPhone, createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createJob, createOwnerJob, getTrackingToken, reloadJob } from '../factories/jobs.js';
import { requestCustomerMerge } from '../factories/merges.js';
import { sendOwnerMessage } from '../factories/messages.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestMerge(record, duplicateRecord) {
  return requestCustomerMerge(admin, record.customerId, duplicateRecord.customerId);
}

function getPreview({ customerId }, { customerId: duplicateCustomerId }) {
  return readBody(
    admin.get(`/customers/${customerId}/merge-preview`).query({ duplicateCustomerId }),
  );
}

async function mergeNewCustomers(values, duplicateValues) {
  const customer = await createCustomer(admin, values);
  const duplicate = await createCustomer(admin, duplicateValues);
  return readBody(requestCustomerMerge(admin, customer.id, duplicate.id));
}

it.each(['customers', 'vehicles'])(
  'lists every foreign key to %s in MERGED_REFERENCES',
  async (table) => {
    const foreignKeys = await server.database.queryRows(
      `SELECT DISTINCT conrelid::regclass || '.' || source.attname AS reference
     FROM pg_constraint
     CROSS JOIN unnest(conkey, confkey) AS keys (source_number, target_number)
     JOIN pg_attribute AS source ON (source.attrelid, source.attnum) = (conrelid, source_number)
     JOIN pg_attribute AS target ON (target.attrelid, target.attnum) = (confrelid, target_number)
     WHERE confrelid = $1::regclass AND target.attname <> 'garage_id'`,
      [table],
    );

    expect(new Set(MERGED_REFERENCES[table])).toEqual(
      new Set(foreignKeys.map((key) => key.reference)),
    );
  },
);

describe('contact details', () => {
  const phone = generatePhone();

  it.each([
    ["stores the duplicate's phone as alternatePhone", {}, { phone }, { alternatePhone: phone }],
    ['fills a null phone', { phone: null }, { phone }, { phone, alternatePhone: null }],
    ['fills a null address', {}, { address: '1 Bay St' }, { address: '1 Bay St' }],
    ["keeps the customer's opt-out", { isSmsRefused: true }, {}, { isSmsRefused: true }],
    ["keeps the duplicate's opt-out", {}, { isSmsRefused: true }, { isSmsRefused: true }],
    ['joins the notes', { note: 'Fleet' }, { note: 'Pays cash' }, { note: 'Fleet\nPays cash' }],
    [
      'appends the values without a free field to the note',
      { email: 'a@example.com', alternatePhone: generatePhone() },
      { name: 'N Haddad', email: 'b@example.com', phone },
      { note: `Also on file: N Haddad, b@example.com, ${phone}` },
    ],
  ])('%s', async (_title, values, duplicateValues, expectedValues) => {
    expect(await mergeNewCustomers(values, duplicateValues)).toMatchObject(expectedValues);
  });
});

describe('two customers with one plate', () => {
  let job;
  let duplicateJob;

  beforeEach(async () => {
    job = await createJob(admin, { vehicle: { plate: 'ABC-1234' } });
    duplicateJob = await createJob(admin, { vehicle: { plate: 'ABC1234' } });
    await readBody(requestMerge(job, duplicateJob));
  });

  it('become one customer with one vehicle', async () => {
    expect(await listAllItems(admin, '/customers')).toMatchObject([{ plates: ['ABC-1234'] }]);
  });

  it("keep the duplicate's job", async () => {
    const { customerId, vehicleId } = job;

    expect(await reloadJob(admin, duplicateJob)).toMatchObject({ customerId, vehicleId });
  });

  it("revoke the link that the duplicate's phone received", async () => {
    expect((await admin.get(`/tracking/${getTrackingToken(duplicateJob)}`)).status).toBe(404);
  });

  it('send the replaced link to the remaining phone', async () => {
    const { trackingUrl } = await reloadJob(admin, duplicateJob);

    const messages = await listSentMessages(server, job.customerPhone);

    expect(messages.filter(({ text }) => text.includes(trackingUrl))).toHaveLength(1);
  });

  it('keep the link that the remaining phone received', async () => {
    expect((await admin.get(`/tracking/${getTrackingToken(job)}`)).status).toBe(200);
  });
});

describe('a duplicate with an account', () => {
  let owner;
  let job;
  let ownerJob;

  beforeEach(async () => {
    owner = await createOwner(server, { name: 'Sam Reyes' });
    job = await createJob(admin, { vehicle: { plate: 'BXLM207' } });
    ownerJob = await createOwnerJob(admin, owner);
  });

  it('is named in the preview as gaining access', async () => {
    expect((await getPreview(job, ownerJob)).accessGrant).toMatchObject({
      accountName: 'Sam Reyes',
      source: { id: job.customerId, jobCount: 1, vehicleCount: 1 },
    });
  });

  it('gains the jobs of both customers', async () => {
    await readBody(requestMerge(job, ownerJob));

    expect(await listAllItems(owner, '/me/jobs')).toHaveLength(2);
  });

  it('keeps its linking number as phone', async () => {
    expect(await readBody(requestMerge(job, ownerJob))).toMatchObject({
      phone: owner.user.phone,
      alternatePhone: job.customerPhone,
    });
  });

  it('keeps its messages', async () => {
    const { id } = await sendOwnerMessage(owner, ownerJob);

    await readBody(requestMerge(job, ownerJob));

    expect(await listAllItems(owner, `/me/jobs/${ownerJob.id}/messages`)).toMatchObject([{ id }]);
  });

  it('keeps its notifications', async () => {
    const [notification] = await listAllItems(owner, '/me/notifications');

    await readBody(requestMerge(job, ownerJob));

    expect(await listAllItems(owner, '/me/notifications')).toContainEqual(notification);
  });

  it('loses its access through a later phone correction', async () => {
    await readBody(requestMerge(job, ownerJob));

    await correctCustomerPhone(admin, job);

    expect(await listAllItems(owner, '/me/jobs')).toEqual([]);
  });

  it('cannot merge with the customer of another account', async () => {
    const otherJob = await createOwnerJob(admin, await createOwner(server));

    expect((await requestMerge(otherJob, ownerJob)).body.code).toBe('DIFFERENT_ACCOUNTS');
  });
});

it("moves the duplicate's bookings", async () => {
  const { customerId, vehicleId } = await createJob(admin);

  await readBody(requestMerge({ customerId }, await createBooking(admin)));

  expect(await listAllItems(admin, '/bookings')).toMatchObject([{ customerId, vehicleId }]);
});

it('keeps two vehicles with one plate and different VINs', async () => {
  const job = await createJob(admin, { vehicle: { vin: '1HGCM82633A004352' } });
  const otherJob = await createJob(admin, { vehicle: { vin: '2HGFC2F59KH512345' } });

  expect((await readBody(requestMerge(job, otherJob))).vehicles).toHaveLength(2);
});

it('refuses the customer as its own duplicate', async () => {
  const job = await createJob(admin);

  expect((await requestMerge(job, job)).body.fieldErrors).toHaveProperty('duplicateCustomerId');
});

it('answers 404 for a duplicate of another garage', async () => {
  const otherJob = await createJob(await createGarage(server));

  expect((await requestMerge(await createJob(admin), otherJob)).status).toBe(404);
});

it('applies one of two concurrent merges in opposite directions', async () => {
  const [first, second] = [await createJob(admin), await createJob(admin)];

  const responses = await Promise.all([requestMerge(first, second), requestMerge(second, first)]);

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 404]));
});

it('returns the stored result for a repeated Idempotency-Key', async () => {
  const [job, duplicateJob] = [await createJob(admin), await createJob(admin)];
  const headers = { 'Idempotency-Key': randomUUID() };
  const customer = await readBody(requestMerge(job, duplicateJob).set(headers));

  expect(await readBody(requestMerge(job, duplicateJob).set(headers))).toEqual(customer);
});
