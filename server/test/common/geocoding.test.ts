import { beforeAll, describe, expect, it } from 'vitest';
import { loadPostalFile } from '../../src/common/geocoding/postal-file.js';
import { migrateDatabase } from '../../src/migrate-database.js';
import { createGarage } from '../factories/garages.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const LOAD_TIMEOUT_MS = 120_000;

const server = useTestServer();
let owner;

// Loading the bundled localities takes seconds, so every test that needs them is in this file.
beforeAll(async () => {
  await server.database.executeStatement('TRUNCATE localities');
  await migrateDatabase(server.databaseUrl);
  owner = await signUpUser(server);
}, LOAD_TIMEOUT_MS);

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
])('suggests for "%s" first %o', async (search, expectedSuggestion) => {
  const [suggestion] = await listSuggestions(search);

  expect(suggestion).toMatchObject(expectedSuggestion);
});

it("puts the caller's country first", async () => {
  const [suggestion] = await listSuggestions('london', 'CA');

  expect(suggestion.region).toBe('Ontario');
});

it('tells towns without a region name apart by a nearby city', async () => {
  const suggestions = await listSuggestions('Münster', 'DE');

  expect(suggestions.map((suggestion) => suggestion.nearbyCity)).toContain('Celle');
});

describe('garage setup', () => {
  it.each([
    [{ town: 'montreal' }, { lat: 45.50884, timeZone: 'America/Toronto' }],
    [
      { town: 'London', countryCode: 'GB' },
      { lat: 51.50853, timeZone: 'Europe/London' },
    ],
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
