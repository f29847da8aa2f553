import { beforeAll, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createService } from '../factories/services.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeAll(async () => {
  await createGarage(server, { name: 'Northside Auto' });
  admin = await createGarage(server, {
    name: 'Weiß & Söhne',
    location: { town: 'München', countryCode: 'DE', lat: 48.16, lng: 11.58 },
  });
});

it.each([
  [{}, ['Northside Auto', 'Weiß & Söhne']],
  [{ countryCode: 'DE' }, ['Weiß & Söhne', 'Northside Auto']],
  [{ countryCode: 'DE', lat: 43.7, lng: -79.4 }, ['Northside Auto', 'Weiß & Söhne']],
])('orders the locations for %o as %o', async (query, expectedNames) => {
  const locations = await listAllItems(admin, '/locations', { ...query, limit: 1 });

  expect(locations.map(({ garageName }) => garageName)).toEqual(expectedNames);
});

describe('a service name with an accent', () => {
  const sortedNames = ['Inspektion', 'Ölwechsel', 'Räderwechsel'];

  beforeAll(async () => {
    await Promise.all(sortedNames.map((name) => createService(admin, { name })));
  });

  it('sorts by its base letter for customers', async () => {
    const { services } = await readBody(admin.get(`/locations/${admin.locationId}`));

    expect(services.map(({ name }) => name)).toEqual(sortedNames);
  });

  it('sorts by its base letter across pages for staff', async () => {
    const services = await listAllItems(admin, '/services', { limit: 1 });

    expect(services.map(({ name }) => name)).toEqual(sortedNames);
  });
});
