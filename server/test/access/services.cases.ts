import { buildServiceInput, createService } from '../factories/services.js';

export const cases = {
  listServices: {
    audience: 'staff',
    scope: 'garage',
    arrange: async ({ admin }) => ({ protectedText: (await createService(admin)).id }),
  },
  createService: {
    audience: 'admin',
    scope: 'none',
    arrange: () => ({ body: buildServiceInput() }),
  },
  updateService: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin }) => ({
      params: { id: (await createService(admin)).id },
      body: buildServiceInput({ labourRate: 60 }),
    }),
  },
};
