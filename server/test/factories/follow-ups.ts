import { readBody } from '../support/api-client.js';
import { deliverJob } from './history.js';
import { createJob } from './jobs.js';

/** Read once, so that the dates of a test stay consistent across midnight. */
const START_TIME = new Date();

/** The date `dayOffset` days from today, by default at the default test location. */
export function getLocalDate(dayOffset, timeZone = 'America/Toronto') {
  const today = START_TIME.toLocaleDateString('en-CA', { timeZone });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

export async function listFollowUps(staff, query = {}) {
  return (await readBody(staff.get('/follow-ups').query(query))).items;
}

/** Delivers a job whose next service is due in `dayOffset` days. */
export async function createDueService(staff, { dayOffset = 9, ...jobOverrides } = {}) {
  const nextService = { dueDate: getLocalDate(dayOffset, staff.garage.locations[0].timeZone) };
  const job = await deliverJob(staff, await createJob(staff, jobOverrides), { nextService });
  const followUps = await listFollowUps(staff, { kind: 'service_due' });
  return { job, followUp: followUps.find(({ jobId }) => jobId === job.id) };
}

export function setFollowUpStatus(staff, { id }, input) {
  return readBody(staff.put(`/follow-ups/${id}/status`).send(input));
}
