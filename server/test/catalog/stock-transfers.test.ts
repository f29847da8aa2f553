import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createPart } from '../factories/parts.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let part;
let toLocationId;

beforeEach(async () => {
  admin = await createGarage(server);
  part = await createPart(admin, { sku: 'OF-1', qty: 10, barcode: '4001', shelf: 'A2' });
  toLocationId = (await createLocation(admin)).id;
});

function requestTransfer(input, { staff = admin, source = part } = {}) {
  return staff.post(`/parts/${source.id}/transfers`).send({ toLocationId, qty: 4, ...input });
}

function listTargetParts() {
  return listAllItems(admin, '/parts', { locationId: toLocationId });
}

it('deducts qty from the source part', async () => {
  expect(await readBody(requestTransfer())).toMatchObject({ id: part.id, qty: 6 });
});

it('copies a missing part without its minimum and shelf', async () => {
  await readBody(requestTransfer());

  expect(await listTargetParts()).toMatchObject([
    { sku: 'OF-1', qty: 4, cost: 18, barcode: '4001', minQty: null, shelf: null },
  ]);
});

it.each([false, true])(
  'adds to the part with the same SKU and isArchived %s',
  async (isArchived) => {
    const target = await createPart(admin, { sku: 'of-1', locationId: toLocationId, price: 35 });
    await readBody(admin.patch(`/parts/${target.id}`).send({ isArchived }));

    await readBody(requestTransfer());

    expect(await listTargetParts()).toMatchObject([{ id: target.id, qty: 14, price: 35 }]);
  },
);

it('writes nothing when the source has insufficient stock', async () => {
  await requestTransfer({ qty: 11 }).expect(409);

  expect(await listTargetParts()).toEqual([]);
});

it('applies a repeated request once', async () => {
  const idempotencyKey = randomUUID();
  await readBody(requestTransfer().set('Idempotency-Key', idempotencyKey));
  await readBody(requestTransfer().set('Idempotency-Key', idempotencyKey));

  expect(await listTargetParts()).toMatchObject([{ qty: 4 }]);
});

it('completes concurrent transfers in opposite directions', async () => {
  const source = await createPart(admin, { sku: 'OF-1', locationId: toLocationId });

  await Promise.all(
    [1, 2, 3].flatMap((qty) => [
      readBody(requestTransfer({ qty })),
      readBody(requestTransfer({ qty, toLocationId: admin.locationId }, { source })),
    ]),
  );

  expect(await listAllItems(admin, '/parts')).toMatchObject([{ qty: 10 }, { qty: 10 }]);
});

it("rejects the part's own location", async () => {
  expect((await requestTransfer({ toLocationId: admin.locationId })).status).toBe(400);
});

it("rejects a target outside the caller's scope", async () => {
  const staff = await createStaffMember(admin);

  expect((await requestTransfer({}, { staff })).status).toBe(404);
});
