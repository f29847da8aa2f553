import { beforeAll, describe, expect, it } from 'vitest';
import { loadBundledLocalities } from '../../src/common/geocoding/bundled-localities.js';
import { loadPostalFile } from '../../src/common/geocoding/postal-file.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const LOAD_TIMEOUT_MS = 120_000;

const server = useTestServer();
let owner;

beforeAll(async () => {
  await server.database.executeStatement('TRUNCATE localities');
  await loadBundledLocalities(server.database);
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
