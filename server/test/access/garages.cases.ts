import { buildGarageInput } from '../factories/garages.js';
import { signUpUser } from '../factories/users.js';

export const cases = {
  createGarage: {
    audience: 'user',
    scope: 'none',
    arrange: async ({ server }) => ({
      caller: await signUpUser(server, { role: 'garage' }),
      body: buildGarageInput(),
    }),
  },
  getGarage: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ admin }) => ({ params: { id: admin.garage.id } }),
  },
};
