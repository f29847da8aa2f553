import { beforeEach, expect, it } from 'vitest';
import { addLineItem, approveLines, PART_LINE, requestLineItem } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, reloadJob, requestStageMove } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let quotedLine;
let usedLine;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  quotedLine = { ...PART_LINE, qty: 2, partId: (await createPart(admin, { qty: 3 })).id };
  usedLine = { ...quotedLine, isUsed: true };
});

async function getStockQty() {
  return (await readBody(admin.get(`/parts/${quotedLine.partId}`))).qty;
}

it('does not move stock for a quoted part', async () => {
  await addLineItem(admin, job, quotedLine);

  expect(await getStockQty()).toBe(3);
});

it('deducts a line once, however often it is used', async () => {
  const line = await addLineItem(admin, job, { ...quotedLine, qty: 1 });

  await Promise.all(
    [1, 2, 3].map(() => readBody(admin.post(`/line-items/${line.id}/stock-moves`))),
  );

  expect(await getStockQty()).toBe(2);
});

it('gives the last part to one of ten concurrent jobs', async () => {
  const jobs = await Promise.all(Array.from({ length: 10 }, () => createJob(admin)));

  const responses = await Promise.all(
    jobs.map((otherJob) => requestLineItem(admin, otherJob, { ...usedLine, qty: 3 })),
  );

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it('adds no line when its part is out of stock', async () => {
  await requestLineItem(admin, job, { ...usedLine, qty: 4 }).expect(409);

  expect((await reloadJob(admin, job)).lineItems).toEqual([]);
});

it("goes below zero with an admin's confirmation", async () => {
  await addLineItem(admin, job, { ...usedLine, qty: 4, confirmNegativeStock: true });

  expect(await getStockQty()).toBe(-1);
});

it.each([
  [0.5, 2.5],
  [3, 0],
])('changing a used line to qty %d leaves %d in stock', async (qty, expectedStockQty) => {
  const line = await addLineItem(admin, job, usedLine);

  await readBody(admin.patch(`/line-items/${line.id}`).send({ qty }));

  expect(await getStockQty()).toBe(expectedStockQty);
});

it('restocks a used line that is removed', async () => {
  const line = await addLineItem(admin, job, usedLine);

  await readBody(admin.delete(`/line-items/${line.id}`));

  expect(await getStockQty()).toBe(3);
});

it('restocks used parts on cancellation when asked', async () => {
  await addLineItem(admin, job, usedLine);

  await readBody(
    requestStageMove(admin, job, 'cancelled', {
      note: 'Sold the car',
      shouldReturnUsedParts: true,
    }),
  );

  expect(await getStockQty()).toBe(3);
});

it('deducts only the approved parts on delivery when asked', async () => {
  await approveLines(admin, job, [quotedLine]);
  await addLineItem(admin, job, quotedLine);

  await readBody(
    requestStageMove(admin, await advanceJob(admin, job, 'ready'), 'delivered', {
      shouldUseRemainingParts: true,
    }),
  );

  expect(await getStockQty()).toBe(1);
});

it('refuses a delivery whose lines of one part together exceed its stock', async () => {
  await approveLines(admin, job, [quotedLine, quotedLine]);
  const readyJob = await advanceJob(admin, job, 'ready');

  const response = await requestStageMove(admin, readyJob, 'delivered', {
    shouldUseRemainingParts: true,
  });

  expect(response.body.code).toBe('INSUFFICIENT_STOCK');
});
