export const cases = {
  listStaff: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ admin }) => ({ marker: admin.user.id }),
  },
};
