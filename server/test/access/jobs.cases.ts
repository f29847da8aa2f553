import { createCustomer } from '../factories/customers.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import { drainTaskQueue } from '../support/test-server.js';

/** A staff operation on the fixture's job. */
export function createJobCase(body?) {
  return {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ params: { id: job.id }, body }),
  };
}

async function arrangeFailedSms({ server, admin }) {
  const job = await createJob(admin);
  await drainTaskQueue(server);
  const notification = await server.database.queryRow(
    `UPDATE notifications SET status = 'failed' WHERE ref_id = $1 RETURNING id`,
    [job.id],
  );
  return { params: { id: job.id, notificationId: notification.id } };
}

export const cases = {
  listJobs: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ protectedText: job.id }),
  },
  countOpenJobs: {
    audience: 'staff',
    scope: 'location',
    arrange: () => ({ protectedText: '"openCount":1' }),
  },
  createJob: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job: { locationId, customerId, vehicleId } }) => ({
      body: { locationId, customerId, vehicleId, odometerIn: 51_000, complaint: 'Oil change' },
    }),
  },
  getJob: createJobCase(),
  getJobProfit: createJobCase(),
  updateJob: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin, job }) => ({
      params: { id: job.id },
      body: {
        customerId: (await createCustomer(admin)).id,
        odometerIn: 51_000,
        isWaitingForParts: true,
        promisedAt: '2999-03-01T16:00:00Z',
      },
    }),
  },
  moveJobStage: createJobCase({
    stage: 'inspection',
    expectedStage: 'received',
    note: 'On the lift',
  }),
  listOpenJobDetails: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ protectedText: job.id }),
  },
  createJobNote: createJobCase({ text: 'Locking nut is in the glovebox' }),
  getJobActivity: createJobCase(),
  resendNotification: { audience: 'staff', scope: 'location', arrange: arrangeFailedSms },
  listOwnJobs: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ protectedText: job.id }),
  },
  getOwnJob: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ params: { id: job.id } }),
  },
  getTrackedJob: {
    audience: 'public',
    scope: 'none',
    arrange: ({ job }) => ({ params: { token: getTrackingToken(job) } }),
  },
};
