import { randomUUID } from 'node:crypto';
import {
  captureResetCode,
  NEW_PASSWORD,
  startEmailChange,
} from '../factories/account-lifecycle.js';
import { PASSWORD } from '../factories/users.js';

export const cases = {
  requestResetCode: {
    audience: 'public',
    scope: 'none',
    arrange: ({ owner }) => ({ body: { email: owner.user.email } }),
  },
  resetPassword: {
    audience: 'public',
    scope: 'none',
    async arrange({ server, owner }) {
      const { email } = owner.user;
      return {
        body: { email, code: await captureResetCode(server, email), newPassword: NEW_PASSWORD },
      };
    },
  },
  changePassword: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } }),
  },
  requestEmailCode: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  },
  confirmEmail: {
    audience: 'user',
    scope: 'none',
    arrange: async ({ owner }) => ({ body: { code: (await startEmailChange(owner)).code } }),
  },
  closeGarage: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({ params: { id: admin.garage.id }, body: { password: PASSWORD } }),
  },
  deleteAccount: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ body: { password: PASSWORD } }),
  },
};
