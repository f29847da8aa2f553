export const cases = {
  getInsights: {
    audience: 'admin',
    scope: 'location',
    arrange: ({ job }) => ({ query: { locationId: job.locationId } }),
  },
};
