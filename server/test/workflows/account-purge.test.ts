import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { minutesInDay } from 'date-fns/constants';
import { beforeAll, describe, expect, it } from 'vitest';
import { Config } from '../../src/common/config.js';
import { captureResetCode, requestAccountDeletion } from '../factories/account-lifecycle.js';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createReminder, deliverJob, requestLogEntry } from '../factories/history.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { createJob, createOwnerJob } from '../factories/jobs.js';
import { addJobPhoto, listJobPhotos, uploadMedia } from '../factories/media.js';
import { sendOwnerMessage } from '../factories/messages.js';
import { createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { runScheduledTask, useDedicatedServer } from '../support/test-server.js';

const PRIVATE_TEXT = 'Only the owner wrote this';
const GARAGE_TABLES = [
  'jobs',
  'stage_events',
  'line_items',
  'estimates',
  'invoices',
  'payments',
  'messages',
  'audit_entries',
];

const server = useDedicatedServer();

async function deleteAndPurgeAccount(account) {
  await readBody(requestAccountDeletion(account));
  server.clock.advanceMinutes(2 * minutesInDay);
  await runScheduledTask(server, 'purge_deleted_accounts');
  await runScheduledTask(server, 'delete_unreferenced_media');
}

/** Returns the rows of every table as text, by table name. */
async function dumpTables() {
  const tables = await server.database.queryRows(
    `SELECT tablename, query_to_xml(format('TABLE %I.%I', schemaname, tablename), true, false, '') AS content
     FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker') AND tablename <> 'localities'
     ORDER BY tablename`,
  );
  return Object.fromEntries(tables.map(({ tablename, content }) => [tablename, content]));
}

function listMatchingTables(dump, ...texts) {
  return Object.keys(dump).filter((table) => texts.some((text) => dump[table].includes(text)));
}

async function listMediaFiles() {
  return (await readdir(server.app.get(Config).mediaDirectory, { recursive: true })).join();
}

describe("after an owner's purge", () => {
  let ownerTexts;
  let receipt;
  let initialDump;
  let purgedDump;

  beforeAll(async () => {
    const admin = await createGarage(server);
    const owner = await createOwner(server, { name: 'Zenobia Quill' });
    await readBody(owner.put('/me/push-token').send({ pushToken: 'owner-device' }));
    const job = await createOwnerJob(admin, owner);
    await recordPayment(admin, await createInvoice(admin, { job }), 144);
    await sendOwnerMessage(owner, job);
    await deliverJob(admin, job);
    await readBody(owner.post(`/me/jobs/${job.id}/review`).send({ stars: 5 }));
    const vehicle = await createOwnVehicle(owner, { plate: 'OWN1', model: PRIVATE_TEXT });
    receipt = await uploadMedia(owner);
    await readBody(
      requestLogEntry(owner, vehicle, {
        description: PRIVATE_TEXT,
        receiptMediaId: receipt.id,
      }).set('Idempotency-Key', randomUUID()),
    );
    await createReminder(owner, vehicle, { title: PRIVATE_TEXT });
    const deletedVehicle = await createOwnVehicle(owner, { plate: 'OWN2' });
    await readBody(owner.delete(`/me/vehicles/${deletedVehicle.id}`));
    await captureResetCode(server, owner.user.email);
    ownerTexts = [
      owner.user.id,
      owner.user.email,
      vehicle.id,
      receipt.id,
      PRIVATE_TEXT,
      'owner-device',
    ];
    initialDump = await dumpTables();

    await deleteAndPurgeAccount(owner);
    purgedDump = await dumpTables();
  });

  it("no table holds the owner's data", () => {
    expect(listMatchingTables(initialDump, ...ownerTexts)).toEqual(
      expect.arrayContaining([
        'idempotency_keys',
        'media',
        'notifications',
        'password_reset_codes',
        'reminders',
        'service_records',
        'vehicle_tombstones',
        'vehicles',
      ]),
    );
    expect(listMatchingTables(purgedDump, ...ownerTexts)).toEqual([]);
  });

  it("only the garage's customer, invoice and staff inbox hold the owner's name", () => {
    expect(listMatchingTables(purgedDump, 'Zenobia')).toEqual([
      'customers',
      'invoices',
      'notifications',
    ]);
  });

  it('the receipt files are deleted', async () => {
    expect(await listMediaFiles()).not.toContain(receipt.id);
  });

  it.each(GARAGE_TABLES)('the %s table is unchanged', (table) => {
    expect(purgedDump).toHaveProperty(table, initialDump[table]);
  });
});

describe("after a mechanic's purge", () => {
  let admin;
  let job;
  let mechanic;
  let photo;
  let expectedFiles;

  beforeAll(async () => {
    admin = await createGarage(server);
    mechanic = await createStaffMember(admin);
    job = await createJob(mechanic);
    photo = await addJobPhoto(mechanic, job);
    expectedFiles = await listMediaFiles();

    await deleteAndPurgeAccount(mechanic);
  });

  it('the job lists their photo', async () => {
    expect(await listJobPhotos(admin, job)).toMatchObject([{ id: photo.id }]);
  });

  it('the record of changes holds no ID, email or phone of their account', async () => {
    const { id, email, phone } = mechanic.user;

    expect(listMatchingTables(await dumpTables(), id, email, phone)).not.toContain('audit_entries');
  });

  it('the photo files remain', async () => {
    expect(await listMediaFiles()).toBe(expectedFiles);
  });
});
