import { buildSignUpInput, PASSWORD, requestPhoneCode } from '../factories/users.js';

export const cases = {
  getHealth: { audience: 'public', scope: 'none' },
  getServerSettings: { audience: 'public', scope: 'none' },
  signUp: { audience: 'public', scope: 'none', arrange: () => ({ body: buildSignUpInput() }) },
  signIn: {
    audience: 'public',
    scope: 'none',
    arrange: ({ owner }) => ({ body: { email: owner.user.email, password: PASSWORD } }),
  },
  signOut: { audience: 'user', scope: 'none' },
  registerPushToken: {
    audience: 'user',
    scope: 'none',
    arrange: () => ({ body: { pushToken: 'device-1' } }),
  },
  getProfile: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ owner }) => ({ protectedText: owner.user.id }),
  },
  updateProfile: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ owner }) => ({
      body: { name: 'Alex M', smsOptIn: true },
      protectedText: owner.user.id,
    }),
  },
  requestPhoneCode: { audience: 'user', scope: 'none' },
  confirmPhone: {
    audience: 'user',
    scope: 'none',
    arrange: async ({ owner }) => ({ body: { code: await requestPhoneCode(owner) } }),
  },
};
