import { getTrackingToken } from '../factories/jobs.js';
import { createShareToken } from '../factories/share-links.js';

export const cases = {
  createOwnShareLink: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ params: { id: job.id } }),
  },
  createTrackedShareLink: {
    audience: 'public',
    scope: 'none',
    arrange: ({ job }) => ({ params: { token: getTrackingToken(job) } }),
  },
  getSharedJob: {
    audience: 'public',
    scope: 'none',
    arrange: async ({ server, job }) => ({
      params: { token: await createShareToken(server, job) },
    }),
  },
};
