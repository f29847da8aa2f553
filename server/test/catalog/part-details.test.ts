import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { createPart } from '../factories/parts.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

it.each([
  { search: 'filter z3' },
  { search: '036000291452' },
  { barcode: '36000291452' },
  { barcode: '0036000291452' },
  { barcode: 'of-1' },
])('finds a part by %j', async (query) => {
  const { id } = await createPart(admin, { sku: 'OF-1', barcode: '036000291452', shelf: 'Z-3' });
  await createPart(admin, { sku: 'OF-12', barcode: '936000291452' });

  expect(await listAllItems(admin, '/parts', query)).toMatchObject([{ id }]);
});

it('ends the low-stock alert when minQty is cleared', async () => {
  const { id } = await createPart(admin, { qty: 0, minQty: 0 });

  const part = await readBody(admin.patch(`/parts/${id}`).send({ minQty: null }));

  expect(part).toMatchObject({ minQty: null, isLowStock: false });
});

it('alerts for an imported minimum of 0, and not for a blank one', async () => {
  await importFile(admin, 'parts', 'SKU,Min,Name\nA,0,Bulb\nB,,Fuse');

  expect(await listAllItems(admin, '/parts')).toMatchObject([
    { minQty: 0, isLowStock: true },
    { minQty: null, isLowStock: false },
  ]);
});
