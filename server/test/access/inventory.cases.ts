import { buildPartInput, createPart } from '../factories/parts.js';
import { createLocation } from '../factories/staff.js';

function createPartCase(body?) {
  return {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin }) => ({ params: { id: (await createPart(admin)).id }, body }),
  };
}

export const cases = {
  listParts: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin }) => ({ protectedText: (await createPart(admin)).id }),
  },
  createPart: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ admin }) => ({ body: buildPartInput(admin) }),
  },
  getPart: createPartCase(),
  updatePart: createPartCase({ sku: 'AF-100', name: 'Air filter', price: 24.5 }),
  listStockMoves: createPartCase(),
  createStockMove: createPartCase({ delta: 5, reason: 'purchase', note: 'Order 4471' }),
  recordStockCount: createPartCase({ qty: 7, note: 'Shelf B' }),
  getPriceProposal: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ admin, job }) => ({
      query: { cost: 10, locationId: admin.locationId, jobId: job.id },
    }),
  },
  transferStock: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin }) => ({
      params: { id: (await createPart(admin)).id },
      body: { toLocationId: (await createLocation(admin, { name: 'Depot' })).id, qty: 1 },
    }),
  },
};
