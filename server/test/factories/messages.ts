import { readBody } from '../support/api-client.js';

export function sendStaffMessage(staff, job, text = 'The parts have arrived') {
  return readBody(staff.post(`/jobs/${job.id}/messages`).send({ text }));
}

export function sendOwnerMessage(owner, job, text = 'When can I pick it up?') {
  return readBody(owner.post(`/me/jobs/${job.id}/messages`).send({ text }));
}
