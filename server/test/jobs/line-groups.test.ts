import { beforeEach, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  buildDiscount,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  requestLineItem,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { issueInvoice } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { requestPartialApproval } from '../factories/optional-work.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const BRAKE_LINES = [LABOUR_LINE, PART_LINE];
const CLIP_LINE = { ...PART_LINE, description: 'Clip', unitPrice: 5 };

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function listGroups() {
  return (await reloadJob(admin, job)).groups;
}

it('gives a group one subtotal for its labour, parts and discounts', async () => {
  await addLineGroup(admin, job, { lines: [...BRAKE_LINES, buildDiscount(20)] });

  expect(await listGroups()).toMatchObject([{ title: 'Front brakes', subtotal: 100 }]);
});

it('makes a lone line its own group', async () => {
  const line = await addLineItem(admin, job);

  expect(await listGroups()).toMatchObject([{ id: line.id, title: line.description }]);
});

it('groups the labour and parts of a service', async () => {
  const { sku, name } = await createPart(admin);
  const service = await createService(admin, { parts: [{ sku, name, qty: 1 }] });

  await readBody(admin.post(`/jobs/${job.id}/services`).send({ serviceId: service.id }));

  expect(await listGroups()).toMatchObject([{ title: service.name, subtotal: 120 }]);
});

it('declines the parts of a group whose labour is in declinedLineIds', async () => {
  const { lines } = await addLineGroup(admin, job, { isOptional: true, lines: BRAKE_LINES });
  const estimate = await sendLines(admin, job, [CLIP_LINE]);

  await readBody(requestPartialApproval(admin, estimate, { declinedLineIds: [lines[0].id] }));

  expect((await issueInvoice(admin, job)).lines).toMatchObject([{ description: 'Clip' }]);
});

it('keeps the approved lines of a group when an addition is declined', async () => {
  const group = await addLineGroup(admin, job, { lines: BRAKE_LINES });
  await approveLines(admin, job, []);

  await declineLines(admin, job, [{ ...CLIP_LINE, groupId: group.id }]);

  expect(await listGroups()).toMatchObject([{ status: 'approved', subtotal: 120 }]);
});

it('returns a whole declined group to the draft when one of its lines is edited', async () => {
  const { lines } = await addLineGroup(admin, job, { lines: BRAKE_LINES });
  await declineLines(admin, job, []);

  await updateLineItem(admin, lines[0], { qty: 1 });

  expect(await listGroups()).toMatchObject([{ status: 'draft', subtotal: 75 }]);
});

it('deletes the group of a lone line that moves to another group', async () => {
  const group = await addLineGroup(admin, job, { lines: BRAKE_LINES });

  await updateLineItem(admin, await addLineItem(admin, job, CLIP_LINE), { groupId: group.id });

  expect(await listGroups()).toMatchObject([{ id: group.id, subtotal: 125 }]);
});

it("moves a group's discount with its last work line", async () => {
  const group = await addLineGroup(admin, job, { lines: [LABOUR_LINE] });
  const { lines } = await addLineGroup(admin, job, { lines: [PART_LINE, buildDiscount(20)] });

  await updateLineItem(admin, lines[0], { groupId: group.id });

  expect(await listGroups()).toMatchObject([{ id: group.id, subtotal: 100 }]);
});

it('deletes a group and its discount with its last work line', async () => {
  const { lines } = await addLineGroup(admin, job, { lines: [LABOUR_LINE, buildDiscount(20)] });

  await readBody(admin.delete(`/line-items/${lines[0].id}`));

  expect(await reloadJob(admin, job)).toMatchObject({ groups: [], lineItems: [] });
});

it('returns the used parts of a deleted group to stock', async () => {
  const { id: partId } = await createPart(admin, { qty: 10 });
  const group = await addLineGroup(admin, job, { lines: [{ ...PART_LINE, partId, isUsed: true }] });

  await readBody(admin.delete(`/line-groups/${group.id}`));

  expect((await readBody(admin.get(`/parts/${partId}`))).qty).toBe(10);
});

it("rejects a line for another job's group", async () => {
  const group = await addLineGroup(admin, await createJob(admin));

  expect((await requestLineItem(admin, job, { groupId: group.id })).status).toBe(404);
});
