import { once } from 'node:events';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { insertLocalities } from '../../src/common/geocoding/localities.repository.js';
import { buildLocationInput, createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useDedicatedServer } from '../support/test-server.js';

const COORDINATES = { lat: 43.6756, lng: -79.4046 };
const VANCOUVER = {
  town: 'Vancouver',
  postcode: null,
  region: 'British Columbia',
  countryCode: 'CA',
  lat: 49.25,
  lng: -123.12,
  timeZone: 'America/Vancouver',
  population: 600_000,
};

const server = useDedicatedServer();
let admin;

beforeAll(() => insertLocalities(server.database, [VANCOUVER]));

beforeEach(async () => {
  admin = await createGarage(server, { location: COORDINATES });
});

function requestUpdate(update) {
  return admin.patch(`/locations/${admin.locationId}`).send(update);
}

it("reconnects an admin's socket to the events of a new location", async () => {
  const credentials = { sessionToken: admin.token };
  const closeEvent = once((await subscribeToChanges(server, credentials)).socket, 'close');

  const location = await readBody(admin.post('/locations').send(buildLocationInput()));
  await closeEvent;
  const { changes } = await subscribeToChanges(server, credentials);
  const job = await createJob(admin, { locationId: location.id });

  await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
});

it("lists a country's time zones", async () => {
  expect(await listAllItems(admin, '/time-zones', { countryCode: 'ca' })).toEqual([
    { id: 'America/Toronto' },
    { id: 'America/Vancouver' },
  ]);
});

describe('an update', () => {
  it('keeps the omitted fields', async () => {
    expect(await readBody(requestUpdate({ bays: 4 }))).toMatchObject({
      ...admin.garage.locations[0],
      bays: 4,
    });
  });

  it.each([
    [{ town: 'TORONTO', address: '214 Dupont St.' }, COORDINATES],
    [{ town: 'Vancouver' }, { lat: 49.25, timeZone: 'America/Vancouver' }],
    [
      { town: 'Vancouver', lat: 49.3, lng: -123 },
      { lat: 49.3, lng: -123 },
    ],
    [{ town: 'Vancouver', timeZone: 'America/Edmonton' }, { timeZone: 'America/Edmonton' }],
    [{ postcode: 'm5r1v9' }, { postcode: 'M5R 1V9' }],
    [{ phone: '(416) 555-0199' }, { phone: '+14165550199' }],
    [{ phone: ' ' }, { phone: null }],
    [
      { closureDates: ['2027-12-26', '2027-12-25', '2027-12-26'] },
      { closureDates: ['2027-12-25', '2027-12-26'] },
    ],
  ])('applies %o', async (update, expectedFields) => {
    expect(await readBody(requestUpdate(update))).toMatchObject(expectedFields);
  });

  it.each([
    [{ town: 'Nonexistentville' }, 'town'],
    [{ lat: 43 }, 'lng'],
    [{ closureDates: ['2027-02-30'] }, 'closureDates.0'],
  ])('rejects %o at %s', async (update, expectedFieldName) => {
    const { body } = await requestUpdate(update);

    expect(Object.keys(body.fieldErrors)).toEqual([expectedFieldName]);
  });
});
