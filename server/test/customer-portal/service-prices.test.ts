import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createLocation } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let oilFilter;

beforeEach(async () => {
  admin = await createGarage(server);
  await createPart(admin, { sku: 'OIL', price: 12.25 });
  oilFilter = await createPart(admin, { sku: 'FILTER', price: 15 });
  await createService(admin, {
    defaultLabourHours: 0.5,
    labourRate: 110,
    parts: [
      { sku: 'oil', qty: 4.5 },
      { sku: 'FILTER', qty: 1 },
    ],
  });
});

async function getOfferedService(locationId) {
  return (await readBody(admin.get(`/locations/${locationId}`))).services[0];
}

it('adds the rounded total of each usual part to the labour', async () => {
  expect(await getOfferedService(admin.locationId)).toMatchObject({
    price: 125.13,
    partsCoverage: 'all',
  });
});

it('marks a tax-free service', async () => {
  await createService(admin, { name: 'Annual test', taxable: false });

  expect(await getOfferedService(admin.locationId)).toMatchObject({ taxable: false });
});

it('omits an archived part', async () => {
  await readBody(admin.patch(`/parts/${oilFilter.id}`).send({ isArchived: true }));

  expect(await getOfferedService(admin.locationId)).toMatchObject({
    price: 110.13,
    partsCoverage: 'some',
  });
});

it("omits another location's parts", async () => {
  const location = await createLocation(admin);

  expect(await getOfferedService(location.id)).toMatchObject({ price: 55, partsCoverage: 'none' });
});
