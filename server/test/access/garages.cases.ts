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
  updateGarage: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({
      params: { id: admin.garage.id },
      body: { name: 'Northside Motors', taxRatePct: 13, taxId: '81234 5678', paymentTermsDays: 14 },
    }),
  },
  getGarage: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ admin }) => ({ params: { id: admin.garage.id } }),
  },
};
