import { beforeEach, expect, it } from 'vitest';
import {
  addLineItem,
  approveLines,
  declineLines,
  PART_LINE,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function requestRevision() {
  return admin.post(`/jobs/${job.id}/estimate/revision`);
}

it('returns the declined lines to the draft', async () => {
  await declineLines(admin, job);

  expect(await readBody(requestRevision())).toMatchObject({
    lineItems: [{ status: 'draft' }, { status: 'draft' }],
    total: 144,
  });
});

it('leaves approved work approved', async () => {
  await approveLines(admin, job, [PART_LINE]);
  await declineLines(admin, job, [PART_LINE]);

  const { lineItems } = await readBody(requestRevision());

  expect(lineItems).toMatchObject([{ status: 'approved' }, { status: 'draft' }]);
});

it('returns a declined increase to the draft', async () => {
  const { lines } = await approveLines(admin, job, [PART_LINE]);
  await updateLineItem(admin, lines[0], { qty: 2 });
  await declineLines(admin, job, []);

  const { lineItems } = await readBody(requestRevision());

  expect(lineItems).toMatchObject([{ status: 'draft', qty: 2, previousValues: { qty: 1 } }]);
});

it('keeps a description that was corrected after the decline', async () => {
  const { lines } = await approveLines(admin, job, [PART_LINE]);
  await updateLineItem(admin, lines[0], { qty: 2 });
  await declineLines(admin, job, []);
  await updateLineItem(admin, lines[0], { description: 'Front pad set' });

  const { lineItems } = await readBody(requestRevision());

  expect(lineItems).toMatchObject([{ description: 'Front pad set', qty: 2 }]);
});

it('is refused when nothing was declined', async () => {
  await approveLines(admin, job);

  expect((await requestRevision()).body.code).toBe('NOTHING_TO_REVISE');
});

it('does not take stock below 0 for the increase of a used part', async () => {
  const usedLine = { ...PART_LINE, partId: (await createPart(admin, { qty: 2 })).id, isUsed: true };
  const { lines } = await approveLines(admin, job, [usedLine]);
  await updateLineItem(admin, lines[0], { qty: 2 });
  await declineLines(admin, job, []);
  await addLineItem(admin, await createJob(admin), usedLine);

  expect((await requestRevision()).body.code).toBe('INSUFFICIENT_STOCK');
});
