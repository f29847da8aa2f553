import { readBody } from '../support/api-client.js';
import { drainTaskQueue } from '../support/test-server.js';

/** Runs the queued tasks, and returns the job's deliveries, newest first. */
export async function listJobDeliveries(staff, job) {
  await drainTaskQueue(staff.server);
  return (await readBody(staff.get(`/jobs/${job.id}/activity`))).deliveries;
}
