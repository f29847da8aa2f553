import { beforeAll, expect, it } from 'vitest';
import { loadPostalFile } from '../../src/common/geocoding/postal-file.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { createLocation } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useDedicatedServer } from '../support/test-server.js';

const server = useDedicatedServer();
let admin;

beforeAll(async () => {
  await loadPostalFile(server.database, 'CA\tM5V\tToronto\tOntario\t\t\t\t\t\t43.64\t-79.39');
  admin = await createGarage(server, { location: { name: 'Dupont', lat: 43.7, lng: -79.42 } });
  await createLocation(admin, { name: 'Queen', lat: 43.65, lng: -79.38 });
  await createGarage(server, {
    name: 'L’Atelier Côté Mueller & Söhne',
    location: { name: 'Plateau', town: 'Montréal', postcode: 'H2X 1Y4', lat: 45.51, lng: -73.57 },
  });
});

function getLocation() {
  return readBody(admin.get(`/locations/${admin.locationId}`));
}

it.each([
  [{ search: 'montreal' }, ['Plateau']],
  [{ search: "COTE l'atelier" }, ['Plateau']],
  [{ search: 'soehne' }, ['Plateau']],
  [{ search: 'Müller Söhne' }, ['Plateau']],
  [{ search: 'coehne' }, []],
  [{ search: 'h2x1y4' }, ['Plateau']],
  [{ search: 'm5v 2t6' }, ['Queen', 'Dupont']],
  [{ search: 'Toronto, ON' }, ['Dupont', 'Queen']],
  [{ search: 'north%auto' }, []],
  [{ lat: 47, lng: -73.6 }, ['Plateau', 'Dupont', 'Queen']],
  [{ search: 'northside', lat: 43.6, lng: -79.4 }, ['Queen', 'Dupont']],
])('pages through %o as %o', async (query, expectedNames) => {
  const locations = await listAllItems(admin, '/locations', { ...query, limit: 1 });

  expect(locations.map((location) => location.name)).toEqual(expectedNames);
});

it.each([
  [true, ['Dupont', 'Queen']],
  [false, ['Plateau']],
])('filters by isCustomer %s', async (isCustomer, expectedNames) => {
  const owner = await createOwner(server);
  await createOwnerJob(admin, owner);

  const locations = await listAllItems(owner, '/locations', { isCustomer });

  expect(locations.map((location) => location.name).sort()).toEqual(expectedNames);
});

it("ignores another user's customer record for isCustomer", async () => {
  await createOwnerJob(admin, await createOwner(server));
  const otherOwner = await createOwner(server);

  expect(await listAllItems(otherOwner, '/locations', { isCustomer: true })).toEqual([]);
});

it('lists every location without a distance when there is no origin', async () => {
  const locations = await listAllItems(admin, '/locations', { limit: 1 });

  expect(locations.map((location) => location.distanceKm)).toEqual([null, null, null]);
});

it('measures one degree of latitude as 111.2 km', async () => {
  const [location] = await listAllItems(admin, '/locations', { lat: 44.7, lng: -79.42 });

  expect(location.distanceKm).toBeCloseTo(111.2, 1);
});

it.each(['lat=43', 'lat=43&lng='])('names lng as invalid in %s', async (query) => {
  const response = await admin.get(`/locations?${query}`);

  expect(response.body.fieldErrors).toHaveProperty('lng');
});

it('offers only active services, with their prices', async () => {
  await createService(admin, { name: 'Brakes' });
  const { id } = await createService(admin, { name: 'Carburettor' });
  await readBody(admin.patch(`/services/${id}`).send({ isArchived: true }));

  expect((await getLocation()).services).toMatchObject([{ name: 'Brakes', price: 90 }]);
});

it("lists the garage's other locations", async () => {
  expect((await getLocation()).otherLocations).toMatchObject([{ name: 'Queen' }]);
});
