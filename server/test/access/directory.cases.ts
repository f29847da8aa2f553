import { advanceJob, getTrackingToken } from '../factories/jobs.js';

const locationCase = {
  audience: 'user',
  scope: 'none',
  arrange: ({ admin }) => ({ params: { id: admin.locationId } }),
};

async function arrangeReview({ admin, job }, params) {
  await advanceJob(admin, job, 'delivered');
  return { params, body: { stars: 5, text: 'Quick and fair' } };
}

export const cases = {
  listLocalitySuggestions: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ query: { search: 'toronto' } }),
  },
  listDirectoryLocations: { audience: 'user', scope: 'none' },
  getDirectoryLocation: { ...locationCase, audience: 'public' },
  listReviews: locationCase,
  reviewOwnJob: {
    audience: 'user',
    scope: 'owner',
    arrange: (fixture) => arrangeReview(fixture, { id: fixture.job.id }),
  },
  reviewTrackedJob: {
    audience: 'public',
    scope: 'none',
    arrange: (fixture) => arrangeReview(fixture, { token: getTrackingToken(fixture.job) }),
  },
};
