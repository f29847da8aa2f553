import { addLineItem } from '../factories/estimates.js';
import { createStaffMember } from '../factories/staff.js';

export const cases = {
  listChanges: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin, job }) => {
      await addLineItem(admin, job);
      return { protectedText: job.id };
    },
  },
  listChangeAuthors: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin }) => ({
      protectedText: (await createStaffMember(admin)).user.staff.id,
    }),
  },
  listJobChanges: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ params: { id: job.id } }),
  },
};
