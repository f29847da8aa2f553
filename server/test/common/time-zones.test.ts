import { beforeEach, describe, expect, it } from 'vitest';
import {
  listOffsetRules,
  toInstant,
  toLocalTime,
} from '../../src/common/time-zones/time-zone-rules.js';
import { buildCustomerInput, createOwnVehicle } from '../factories/customers.js';
import { readExportRows } from '../factories/exports.js';
import { createGarage } from '../factories/garages.js';
import { createJob, editJob } from '../factories/jobs.js';
import { createOwner, listOutboxMessages } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { drainTaskQueue, startServer, useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer();

describe('a Vancouver garage that opens at 09:00 on 2027-01-19', () => {
  const OPENING_INSTANT = '2027-01-19T16:00:00.000Z';
  let admin;

  beforeEach(async () => {
    server.clock.setTime('2027-01-18T07:30:00Z');
    const hours = [{ weekday: 2, opensAt: '09:00', closesAt: '10:00' }];
    admin = await createGarage(server, { location: { hours, timeZone: 'America/Vancouver' } });
  });

  it('offers its first slot at 16:00Z', async () => {
    const { items } = await readBody(
      admin.get(`/locations/${admin.locationId}/slots`).query({ date: '2027-01-19' }),
    );

    expect(items[0].start).toBe(OPENING_INSTANT);
  });

  it('texts a delay to 16:00Z as 9:00', async () => {
    const customer = buildCustomerInput();
    const job = await createJob(admin, { customer, promisedAt: '2027-01-18T20:00:00Z' });

    await editJob(admin, job, { promisedAt: OPENING_INSTANT });
    await drainTaskQueue(server);

    expect(await listOutboxMessages(server, customer.phone)).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('Jan 19 at 9:00 AM') }),
    );
  });

  it('exports a job of 07:30Z with the local time 00:30', async () => {
    await createJob(admin);

    const [row] = await readExportRows(admin, 'jobs', { from: '2027-01-18', to: '2027-01-18' });

    expect(row['Opened Date']).toBe('2027-01-18 00:30');
  });

  it.each([
    ['2027-01-17', 0],
    ['2027-01-18', 1],
  ])('exports for %s %i customers with a job of 07:30Z', async (date, expectedCount) => {
    await createJob(admin);

    expect(await readExportRows(admin, 'customers', { from: date, to: date })).toHaveLength(
      expectedCount,
    );
  });
});

describe('around every transition of 2026 and 2027', () => {
  const transitions = listOffsetRules(2026, 2027).flatMap((rule) =>
    rule.transitions.map((unixTime, index) => ({
      timeZone: rule.timeZones[0],
      boundaries: [0, ...rule.offsetSeconds.slice(index, index + 2)].map(
        (offset) => unixTime + offset,
      ),
    })),
  );
  const samples = transitions.flatMap(({ timeZone, boundaries }) =>
    boundaries
      .flatMap((unixTime) => [unixTime - 1, unixTime])
      .map((unixTime) => ({ timeZone, time: new Date(unixTime * 1000) })),
  );

  it.each([
    ['to_local_time(time_zone, time)', toLocalTime],
    ['to_instant(time_zone, time::timestamp)', toInstant],
  ])('%s agrees with TypeScript', async (expression, convertTime) => {
    const rows = await server.database.queryRows(
      `SELECT time_zone, ${expression}::timestamptz AS result
       FROM unnest($1::text[], $2::timestamptz[]) AS samples (time_zone, time)`,
      [samples.map(({ timeZone }) => timeZone), samples.map(({ time }) => time)],
    );

    expect(rows.length).toBeGreaterThan(100);
    expect(rows).toEqual(
      samples.map(({ timeZone, time }) => ({
        timeZone,
        result: convertTime(time, timeZone).toISOString(),
      })),
    );
  });
});

it('rejects the device time zone "constructor"', async () => {
  const owner = await createOwner(server);
  const vehicle = await createOwnVehicle(owner);
  const input = {
    vehicleId: vehicle.id,
    title: 'Tyres',
    dueDate: '2099-01-01',
    timeZone: 'constructor',
  };

  const { body } = await owner.post('/me/reminders').send(input).expect(400);

  expect(body.fieldErrors).toHaveProperty('timeZone');
});

it('replaces SQL data of another version at startup', async () => {
  await server.database.executeStatement(
    `UPDATE time_zones SET version = '2025c', transitions = '{}', local_transitions = '{}', offset_seconds = '{-28800}'
     WHERE name = 'america/vancouver'`,
  );

  const { app } = await startServer(server.databaseUrl);
  await app.close();

  expect(
    await server.database.queryRow(
      `SELECT to_instant('America/Vancouver', '2027-01-19 09:00') AS instant`,
    ),
  ).toEqual({ instant: '2027-01-19T16:00:00.000Z' });
});
