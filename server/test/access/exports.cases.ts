import { getFirstOwnVehicle } from '../factories/history.js';

export const cases = {
  exportRecords: {
    audience: 'admin',
    scope: 'location',
    arrange: ({ job }) => ({ params: { kind: 'jobs' }, query: { locationId: job.locationId } }),
  },
  getHistoryPdf: {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => ({
      params: { id: (await getFirstOwnVehicle(owner)).id },
      query: { countryCode: 'CA' },
    }),
  },
};
