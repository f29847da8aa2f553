import { beforeAll, describe, expect, it } from 'vitest';
import { listNamedTowns } from '../../src/common/geocoding/locality-search.js';
import { POST_TOWN_BY_AREA } from '../../src/common/geocoding/post-towns.js';
import { loadPostalFile } from '../../src/common/geocoding/postal-file.js';
import { migrateDatabase } from '../../src/migrate-database.js';
import { buildLocationInput, createGarage } from '../factories/garages.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useDedicatedServer } from '../support/test-server.js';
import { BULK_TEST_TIMEOUT_MS } from '../support/timeouts.js';

const server = useDedicatedServer();
let owner;

// Loading the bundled localities takes seconds, so every test that needs them is in this file.
beforeAll(async () => {
  await server.database.executeStatement('TRUNCATE localities, locality_names');
  await migrateDatabase(server.databaseUrl);
  owner = await signUpUser(server);
}, BULK_TEST_TIMEOUT_MS);

function listSuggestions(search, countryCode?) {
  return listAllItems(owner, '/geocoding', { search, countryCode });
}

it.each([
  ['montreal', { town: 'Montréal', region: 'Quebec', countryName: 'Canada' }],
  ['toron', { town: 'Toronto', region: 'Ontario' }],
  ['m5v 2t6', { postcode: 'M5V', region: 'Ontario' }],
  ['J7Y', { town: 'Saint-Jérôme' }],
  ['90210-1234', { postcode: '90210', town: 'Beverly Hills' }],
  ['london', { region: 'England' }],
  ['London, Ontario', { region: 'Ontario' }],
  ['London Ontario', { region: 'Ontario' }],
  ['London ON Canada', { region: 'Ontario' }],
  ['Portland Maine', { region: 'ME' }],
  ['Jackson, MI', { region: 'MI' }],
  ['Newcastle NSW', { region: 'New South Wales' }],
  ['Cambridge, Cambridgeshire', { region: 'England' }],
])('suggests for "%s" first %o', async (search, expectedSuggestion) => {
  const [suggestion] = await listSuggestions(search);

  expect(suggestion).toMatchObject(expectedSuggestion);
});

it.each([
  ['München', 'DE', { town: 'Munich', addressTown: 'München', region: 'Bavaria' }],
  ['Münche', 'DE', { town: 'Munich' }],
  ['Frankfurt', 'DE', { addressTown: 'Frankfurt am Main', region: 'Hesse' }],
  ['Bangalore', 'IN', { town: 'Bengaluru', region: 'Karnataka' }],
  ['Bombay', 'IN', { town: 'Mumbai' }],
  ['Αθήνα', 'GR', { town: 'Athens' }],
  ['Hull', 'GB', { town: 'Kingston upon Hull' }],
  ['Newcastle NE1', 'GB', { town: 'Newcastle upon Tyne' }],
  ['london', 'CA', { region: 'Ontario' }],
  ['Cam', 'CA', { town: 'Cambridge', region: 'Ontario' }],
])('suggests for "%s" in %s first %o', async (search, countryCode, expectedSuggestion) => {
  const [suggestion] = await listSuggestions(search, countryCode);

  expect(suggestion).toMatchObject(expectedSuggestion);
});

it('omits other countries with isCountryOnly', async () => {
  const query = { search: 'Cambridge', countryCode: 'CA', isCountryOnly: true };

  const suggestions = await listAllItems(owner, '/geocoding', query);

  expect(new Set(suggestions.map(({ countryCode }) => countryCode))).toEqual(new Set(['CA']));
});

it.each([
  ['Cambridge', 'Kitchener'],
  ['London Ontario', 'Ingersoll'],
])('finds for "%s" in Canada a garage in nearby %s', async (search, town) => {
  const { locationId } = await createGarage(server, { location: { town } });

  const locations = await listAllItems(owner, '/locations', { search, countryCode: 'CA' });

  expect(locations.map(({ id }) => id)).toContain(locationId);
});

it('distinguishes towns of one name and region by a nearby city', async () => {
  const suggestions = await listSuggestions('Newport England', 'GB');

  expect(suggestions.map((suggestion) => suggestion.nearbyCity)).toContain('Telford');
});

it('has every post town in the bundled localities', async () => {
  for (const name of Object.values(POST_TOWN_BY_AREA)) {
    expect.soft(await listNamedTowns(server.database, name, 'GB'), name).not.toEqual([]);
  }
});

describe('garage setup', () => {
  it.each([
    [{ town: 'montreal' }, { lat: 45.50884, timeZone: 'America/Toronto' }],
    [
      { town: 'London', countryCode: 'GB' },
      { lat: 51.50853, timeZone: 'Europe/London' },
    ],
    [
      { town: 'München', countryCode: 'DE' },
      { town: 'München', region: 'Bavaria' },
    ],
    [{ town: 'Bangalore', countryCode: 'IN' }, { region: 'Karnataka' }],
    [{ town: 'Hull', countryCode: 'GB' }, { region: 'England' }],
    [{ town: 'Chicago', countryCode: 'US' }, { region: 'IL' }],
    [{ postcode: 'm5v 2t6' }, { lat: 43.6525, timeZone: 'America/Toronto' }],
    [
      { postcode: '90210-1234', countryCode: 'US' },
      { lat: 34.0901, timeZone: 'America/Los_Angeles' },
    ],
  ])('geocodes %o', async (location, expectedLocation) => {
    const { garage } = await createGarage(server, { location });

    expect(garage.locations[0]).toMatchObject(expectedLocation);
  });

  it('accepts an unknown town with coordinates', async () => {
    const location = { town: 'Nonexistentville', lat: 49.3, lng: -123.1 };

    const { garage } = await createGarage(server, { location });

    expect(garage.locations[0]).toMatchObject({ lat: 49.3, timeZone: 'America/Vancouver' });
  });
});

describe('an ambiguous town', () => {
  async function createGarageIn(search, countryCode, overrides = {}) {
    const [{ id, addressTown }] = await listSuggestions(search, countryCode);
    const location = { town: addressTown, localityId: id, countryCode, ...overrides };
    return createGarage(server, { location });
  }

  it.each([
    ['Houston', 'US', 'TX'],
    ['Frankfurt', 'DE', 'Hesse'],
  ])('defaults to the dominant %s', async (town, countryCode, expectedRegion) => {
    const { garage } = await createGarage(server, { location: { town, countryCode } });

    expect(garage.locations[0].region).toBe(expectedRegion);
  });

  it.each([
    ['Newcastle', 'NE1', 55],
    ['Newcastle', 'bt33 0aa', 54.2],
    ['Newcastle BT33', undefined, 54.2],
    ['Newcastle', 'ST5 1AA', 53],
    ['Bangor', 'LL57 1AA', 53.2],
  ])('geocodes %s with the UK postcode %s at latitude %d', async (town, postcode, expectedLat) => {
    const location = { town, postcode, countryCode: 'GB' };

    const { garage } = await createGarage(server, { location });

    expect(garage.locations[0].lat).toBeCloseTo(expectedLat, 1);
  });

  it.each([
    { town: 'Bangor', countryCode: 'GB' },
    { town: 'Springfield', countryCode: 'US' },
  ])('is rejected without a localityId: %o', async (location) => {
    const admin = await createGarage(server);

    const { body } = await admin.post('/locations').send(buildLocationInput(location));

    expect(body.code).toBe('AMBIGUOUS_TOWN');
  });

  it.each([
    ['Newcastle NE1', 'GB', 'England'],
    ['Newcastle Northern Ireland', 'GB', 'Northern Ireland'],
    ['Frankfurt', 'DE', 'Hesse'],
  ])('is geocoded from the suggestion for "%s"', async (search, countryCode, expectedRegion) => {
    const { garage } = await createGarageIn(search, countryCode);

    expect(garage.locations[0].region).toBe(expectedRegion);
  });

  it('ignores a postcode far from the selected town', async () => {
    const { garage } = await createGarageIn('Portland Maine', 'US', { postcode: '97201' });

    expect(garage.locations[0].timeZone).toBe('America/New_York');
  });

  it('keeps its region when the street address changes', async () => {
    const admin = await createGarageIn('Portland Maine', 'US');

    const request = admin.patch(`/locations/${admin.locationId}`).send({ address: '2 Elm St' });

    expect(await readBody(request)).toMatchObject({ region: 'ME' });
  });

  it('rejects the localityId of a town with another name', async () => {
    await expect(createGarageIn('Portland Maine', 'US', { town: 'Boston' })).rejects.toThrow(
      'UNKNOWN_TOWN',
    );
  });
});

describe('a postal file', () => {
  const FILE_TEXT = ['E1\tWhitechapel', 'E16\tCanning Town']
    .map((names) => `GB\t${names}\tEngland\tENG\t\t\t\t\t51.5\t-0.06\t4\r\n`)
    .join('');

  it('makes a postcode searchable by its outward code', async () => {
    await loadPostalFile(server.database, FILE_TEXT);

    const [suggestion] = await listSuggestions('e1 6an');

    expect(suggestion.town).toBe('Whitechapel');
  });

  it('adds no duplicate when it is loaded twice', async () => {
    await loadPostalFile(server.database, FILE_TEXT);
    await loadPostalFile(server.database, FILE_TEXT);

    const suggestions = await listSuggestions('E16');

    expect(suggestions.filter(({ postcode }) => postcode === 'E16')).toHaveLength(1);
  });

  it('is rejected with the number of an invalid line', async () => {
    await expect(loadPostalFile(server.database, `${FILE_TEXT}GB,E2`)).rejects.toThrow('Line 3');
  });
});
