import { buildVehicleInput, createOwnVehicle } from '../factories/customers.js';

const VEHICLE_INPUT = buildVehicleInput({ plate: 'BXLM207', odometerUnit: 'km' });

async function createVehicleParams(owner) {
  return { id: (await createOwnVehicle(owner, VEHICLE_INPUT)).id };
}

export const cases = {
  listOwnVehicles: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ owner }) => ({ protectedText: owner.user.id }),
  },
  createOwnVehicle: { audience: 'user', scope: 'none', arrange: () => ({ body: VEHICLE_INPUT }) },
  getOwnVehicle: {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => ({ params: await createVehicleParams(owner) }),
  },
  mergeOwnVehicles: {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => ({
      params: await createVehicleParams(owner),
      body: { duplicateVehicleId: (await createOwnVehicle(owner, { plate: 'BXLM208' })).id },
    }),
  },
  updateOwnVehicle: {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => ({
      params: await createVehicleParams(owner),
      body: VEHICLE_INPUT,
    }),
  },
};
