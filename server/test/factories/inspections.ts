import { readBody } from '../support/api-client.js';

export const URGENT_RESULT = { name: 'Rear brakes', rating: 'urgent', note: 'Pads down to 1 mm' };

export function recordResult(staff, job, overrides = {}) {
  return readBody(
    staff.post(`/jobs/${job.id}/inspection/results`).send({ ...URGENT_RESULT, ...overrides }),
  );
}

export function requestQuote(staff, job) {
  return staff.post(`/jobs/${job.id}/inspection/line-items`).send({ name: URGENT_RESULT.name });
}

export function requestInspectionShare(staff, job) {
  return staff.post(`/jobs/${job.id}/inspection/share`);
}

export async function listInspectionItems(staff, job) {
  return (await readBody(staff.get(`/jobs/${job.id}/inspection`))).items;
}
