import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createPart } from '../factories/parts.js';
import { createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let part;

beforeEach(async () => {
  admin = await createGarage(server);
  part = await createPart(admin, { qty: 3 });
});

function requestMove(staff, delta, overrides = {}) {
  return staff
    .post(`/parts/${part.id}/stock-moves`)
    .send({ delta, reason: 'adjust', ...overrides });
}

function requestCount(qty) {
  return admin.post(`/parts/${part.id}/stock-counts`).send({ qty });
}

async function getQty() {
  return (await readBody(admin.get(`/parts/${part.id}`))).qty;
}

function listMoves() {
  return listAllItems(admin, `/parts/${part.id}/stock-moves`, { limit: 5 });
}

it('records who moved stock and why, newest first', async () => {
  const mechanic = await createStaffMember(admin);

  await readBody(requestMove(mechanic, 5, { reason: 'purchase', note: 'Order 4471' }));

  expect(await listMoves()).toMatchObject([
    { delta: 5, reason: 'purchase', note: 'Order 4471', byName: mechanic.user.name },
    { delta: 3, reason: 'adjust', note: 'Opening stock', byName: admin.user.name },
  ]);
});

it.each([
  [0, 'adjust'],
  [0.0001, 'adjust'],
  [-1, 'purchase'],
  [-1, 'job'],
])('rejects delta %d with reason %s', async (delta, reason) => {
  expect((await requestMove(admin, delta, { reason })).status).toBe(400);
});

it.each([
  ['admin', false, { code: 'INSUFFICIENT_STOCK' }],
  ['advisor', true, { code: 'INSUFFICIENT_STOCK' }],
  ['admin', true, { qty: -1 }],
])(
  'answers a move below zero by an %s with confirmNegativeStock %s with %o',
  async (role, confirmNegativeStock, expectedBody) => {
    const staff = await createStaffMember(admin, { role });

    const response = await requestMove(staff, -4, { confirmNegativeStock });

    expect(response.body).toMatchObject(expectedBody);
  },
);

it('accepts a purchase that leaves the stock negative', async () => {
  await readBody(requestMove(admin, -8, { confirmNegativeStock: true }));

  expect((await requestMove(admin, 2, { reason: 'purchase' })).body.qty).toBe(-3);
});

it('records a count as its difference from qty', async () => {
  await readBody(requestCount(2.9));

  expect(await listMoves()).toMatchObject([{ delta: -0.1 }, { delta: 3 }]);
});

it('writes no move for a count that equals qty', async () => {
  await readBody(requestCount(3));

  expect(await listMoves()).toHaveLength(1);
});

it('applies a move once when its idempotency key is repeated', async () => {
  const idempotencyKey = randomUUID();

  await readBody(requestMove(admin, 5).set('Idempotency-Key', idempotencyKey));
  await readBody(requestMove(admin, 5).set('Idempotency-Key', idempotencyKey));

  expect(await getQty()).toBe(8);
});

it('accepts only as many of 50 concurrent deductions as there is stock', async () => {
  const responses = await Promise.all(Array.from({ length: 50 }, () => requestMove(admin, -1)));

  expect(responses.filter((response) => response.ok)).toHaveLength(3);
  expect(await getQty()).toBe(0);
});

it('loses none of 50 concurrent additions', async () => {
  await Promise.all(Array.from({ length: 50 }, () => readBody(requestMove(admin, 0.1))));

  expect(await getQty()).toBe(8);
});

it('publishes a move to the staff of the location', async () => {
  const { changes } = await subscribeToChanges(server, { sessionToken: admin.token });

  await readBody(requestMove(admin, 1));

  await expect.poll(() => changes).toContainEqual({ resource: 'part', id: part.id });
});

it('keeps qty equal to the sum of the moves after any sequence of moves and counts', async () => {
  const commandArbitrary = fc.record({
    kind: fc.constantFrom('move', 'confirmedMove', 'count'),
    value: fc.integer({ min: -9999, max: 9999 }).map((thousandths) => thousandths / 1000),
  });
  const property = fc.asyncProperty(fc.array(commandArbitrary), async (commands) => {
    part = await createPart(admin, { qty: 3 });

    for (const { kind, value } of commands) {
      const response = await (kind === 'count'
        ? requestCount(Math.abs(value))
        : requestMove(admin, value, { confirmNegativeStock: kind === 'confirmedMove' }));
      expect(response.serverError).toBe(false);
    }

    const moves = await listMoves();
    const thousandthsSum = moves.reduce((sum, move) => sum + Math.round(move.delta * 1000), 0);
    expect(await getQty()).toBe(thousandthsSum / 1000);
  });

  await fc.assert(property, { seed: 3, numRuns: 25 });
});
