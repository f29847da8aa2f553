import { readBody } from '../support/api-client.js';
import { deliverJob } from './history.js';
import { createJob } from './jobs.js';

/** The date `dayOffset` days from today, at the default test location. */
export function getLocalDate(dayOffset) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/Toronto' });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

export async function listFollowUps(staff, query = {}) {
  return (await readBody(staff.get('/follow-ups').query(query))).items;
}

/** Delivers a job whose next service is due in `dayOffset` days. */
export async function createDueService(staff, { dayOffset = 9, ...jobOverrides } = {}) {
  const nextService = { dueDate: getLocalDate(dayOffset) };
  const job = await deliverJob(staff, await createJob(staff, jobOverrides), { nextService });
  const followUps = await listFollowUps(staff, { kind: 'service_due' });
  return { job, followUp: followUps.find(({ jobId }) => jobId === job.id) };
}

export function setFollowUpStatus(staff, { id }, input) {
  return readBody(staff.put(`/follow-ups/${id}/status`).send(input));
}
