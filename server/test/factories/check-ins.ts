import { readBody } from '../support/api-client.js';

export const SIGNATURE_INPUT = {
  path: 'M10 10L500 300L20 40Z',
  fuelLevel: null,
  damageNote: null,
  photoIds: [],
};

export function getCheckIn(staff, job) {
  return readBody(staff.get(`/jobs/${job.id}/check-in`));
}

export function requestCheckInUpdate(staff, job, update) {
  return staff.patch(`/jobs/${job.id}/check-in`).send(update);
}

export function updateCheckIn(staff, job, update) {
  return readBody(requestCheckInUpdate(staff, job, update));
}

export function requestSignature(staff, job, overrides = {}) {
  return staff.put(`/jobs/${job.id}/check-in/signature`).send({ ...SIGNATURE_INPUT, ...overrides });
}

/** Signs the job's current condition. */
export async function signCheckIn(staff, job) {
  const { fuelLevel, damageNote, photoIds } = await getCheckIn(staff, job);
  return readBody(requestSignature(staff, job, { fuelLevel, damageNote, photoIds }));
}
