import { createApiClient, readBody } from '../support/api-client.js';
import { advanceJob, createJob, getTrackingToken } from './jobs.js';

export function requestReview(server, job, input = { stars: 5 }) {
  return createApiClient(server)
    .post(`/tracking/${getTrackingToken(job)}/review`)
    .send(input);
}

/** Delivers a new job and reviews it through its tracking link. */
export async function createReview(staff, input?) {
  const job = await advanceJob(staff, await createJob(staff), 'delivered');
  return readBody(requestReview(staff.server, job, input));
}
