import { buildLocationInput } from '../factories/garages.js';
import { createLocation } from '../factories/staff.js';

export const cases = {
  createLocation: {
    audience: 'admin',
    scope: 'none',
    arrange: () => ({ body: buildLocationInput() }),
  },
  updateLocation: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({
      params: { id: admin.locationId },
      body: { name: 'Annex', bays: 3, timeZone: 'America/Winnipeg', closureDates: ['2027-12-25'] },
    }),
  },
  archiveLocation: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin }) => ({ params: { id: (await createLocation(admin)).id } }),
  },
  restoreLocation: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({ params: { id: admin.locationId } }),
  },
  listScheduleConflicts: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({ params: { id: admin.locationId } }),
  },
  getTimeZoneOffsets: { audience: 'public', scope: 'none' },
  listTimeZones: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ query: { countryCode: 'CA' } }),
  },
};
