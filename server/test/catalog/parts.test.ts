import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { buildPartInput, createPart } from '../factories/parts.js';
import { createLocation } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let part;

beforeEach(async () => {
  admin = await createGarage(server);
  part = await createPart(admin, { name: 'Pad set, front', sku: 'BP-00417', qty: 2, minQty: 2 });
});

async function listPartNames(query = {}) {
  return (await listAllItems(admin, '/parts', query)).map(({ name }) => name);
}

it('rejects a SKU that differs only in case at the same location', async () => {
  const response = await admin.post('/parts').send(buildPartInput(admin, { sku: 'bp-00417' }));

  expect(response.body.code).toBe('DUPLICATE_SKU');
});

it('accepts the same SKU at another location', async () => {
  const location = await createLocation(admin);

  const otherPart = await createPart(admin, { sku: part.sku, locationId: location.id });

  expect(otherPart).toMatchObject({ sku: part.sku, locationName: location.name });
});

it('refuses qty in an update', async () => {
  const response = await admin.patch(`/parts/${part.id}`).send({ price: 35, qty: 99 });

  expect([response.status, response.body.fieldErrors]).toEqual([400, { qty: 'Unknown field' }]);
});

it('pages the parts of all locations by name', async () => {
  const location = await createLocation(admin);
  await createPart(admin, { name: 'Coolant', locationId: location.id });
  await createPart(admin, { name: 'air filter' });

  expect(await listPartNames({ limit: 1 })).toEqual(['air filter', 'Coolant', part.name]);
});

it.each(['FRONT pad', 'bp00417', '00417', 'pad-set'])('finds a part by "%s"', async (search) => {
  await createPart(admin, { name: 'Front wiper', sku: 'W-1' });

  expect(await listPartNames({ search })).toEqual([part.name]);
});

it('finds a renamed part by its new name', async () => {
  await readBody(admin.patch(`/parts/${part.id}`).send({ name: 'Brake shoes' }));

  expect(await listPartNames({ search: 'shoes' })).toEqual(['Brake shoes']);
});

it('lists a part as low stock at minQty and not above it', async () => {
  await createPart(admin, { qty: 2.001, minQty: 2 });

  expect(await listPartNames({ isLowStock: true })).toEqual([part.name]);
});

describe('an archived part', () => {
  beforeEach(async () => {
    part = await readBody(admin.patch(`/parts/${part.id}`).send({ isArchived: true }));
  });

  it('raises no low-stock alert', () => {
    expect(part.isLowStock).toBe(false);
  });

  it('is absent from the default list', async () => {
    expect(await listPartNames()).toEqual([]);
  });

  it('is listed with isArchived', async () => {
    expect(await listPartNames({ isArchived: true })).toEqual([part.name]);
  });
});
