import { buildInviteInput, createInvite, createStaffMember } from '../factories/staff.js';

async function arrangeInvite({ admin }) {
  return { params: { id: (await createInvite(admin)).id } };
}

async function arrangeMember({ admin }) {
  return { params: { id: (await createStaffMember(admin)).user.staff.id } };
}

export const cases = {
  listStaff: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ admin }) => ({ protectedText: admin.user.id }),
  },
  updateStaffMember: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin }) => ({
      ...(await arrangeMember({ admin })),
      body: { role: 'advisor', locationIds: [admin.locationId] },
    }),
  },
  removeStaffMember: { audience: 'admin', scope: 'garage', arrange: arrangeMember },
  leaveGarage: {
    audience: 'staff',
    scope: 'none',
    arrange: async ({ admin }) => ({ caller: await createStaffMember(admin) }),
  },
  listStaffInvites: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin }) => ({ protectedText: (await createInvite(admin)).email }),
  },
  createStaffInvite: {
    audience: 'admin',
    scope: 'location',
    arrange: ({ admin }) => ({ body: buildInviteInput(admin) }),
  },
  resendStaffInvite: { audience: 'admin', scope: 'garage', arrange: arrangeInvite },
  revokeStaffInvite: { audience: 'admin', scope: 'garage', arrange: arrangeInvite },
  acceptStaffInvite: {
    audience: 'user',
    scope: 'none',
    async arrange({ admin, owner }) {
      const { code } = await createInvite(admin, { email: owner.user.email });
      return { body: { code } };
    },
  },
};
