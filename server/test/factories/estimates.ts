import { readBody } from '../support/api-client.js';

export const LABOUR_LINE = {
  kind: 'labour',
  description: 'Replace front brake pads',
  qty: 2,
  unitPrice: 45,
};
export const PART_LINE = { kind: 'part', description: 'Brake pad set', qty: 1, unitPrice: 30 };

export function buildDiscount(amount) {
  return { kind: 'discount', description: 'Discount', qty: 1, unitPrice: -amount };
}

export function buildRateInput(kind, ratePct, overrides = {}) {
  return {
    kind,
    description: `Rate ${kind}`,
    qty: undefined,
    unitPrice: undefined,
    ratePct,
    ...overrides,
  };
}

export function requestLineItem(staff, job, overrides = {}) {
  return staff.post(`/jobs/${job.id}/line-items`).send({ ...LABOUR_LINE, ...overrides });
}

export function addLineItem(staff, job, overrides = {}) {
  return readBody(requestLineItem(staff, job, overrides));
}

/** Adds `lines`, which by default total 144.00 at 20% tax, and returns the sent estimate. */
export async function sendLines(staff, job, lines = [LABOUR_LINE, PART_LINE]) {
  for (const line of lines) {
    await addLineItem(staff, job, line);
  }
  return readBody(staff.post(`/jobs/${job.id}/estimate/send`));
}

export function requestResponse(staff, estimate, status) {
  return staff
    .post(`/estimates/${estimate.id}/response`)
    .send({ status, responseChannel: 'phone' });
}

export async function approveLines(staff, job, lines?) {
  return readBody(requestResponse(staff, await sendLines(staff, job, lines), 'approved'));
}

export async function declineLines(staff, job, lines?) {
  return readBody(requestResponse(staff, await sendLines(staff, job, lines), 'declined'));
}

export function updateLineItem(staff, line, update) {
  return readBody(staff.patch(`/line-items/${line.id}`).send(update));
}

/** Adds a titled group with `lines`, and returns it with the stored lines. */
export async function addLineGroup(staff, job, { lines = [], ...overrides } = {}) {
  const group = await readBody(
    staff.post(`/jobs/${job.id}/line-groups`).send({ title: 'Front brakes', ...overrides }),
  );
  const storedLines = [];
  for (const line of lines) {
    storedLines.push(await addLineItem(staff, job, { ...line, groupId: group.id }));
  }
  return { ...group, lines: storedLines };
}

export function requestDirectApproval(staff, job, overrides = {}) {
  return staff
    .post(`/jobs/${job.id}/estimate/approval`)
    .send({ responseChannel: 'in_person', ...overrides });
}

/** Sends `versionCount` versions. Version N adds the line "Part N". */
export async function sendVersions(staff, job, versionCount) {
  for (let version = 1; version <= versionCount; version++) {
    await sendLines(staff, job, [{ ...PART_LINE, description: `Part ${version}` }]);
  }
}
