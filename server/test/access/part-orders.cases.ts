import { createPartOrder, createSupplier, EXPECTED_AT } from '../factories/part-orders.js';
import { createPart } from '../factories/parts.js';

function createCase(buildRequest, scope = 'location') {
  async function arrangeCaseRequest({ admin, job }) {
    const supplier = await createSupplier(admin);
    const order = await createPartOrder(admin, supplier, {
      partId: (await createPart(admin)).id,
      qty: 2,
    });
    const lowStockPart = await createPart(admin, { qty: 0 });
    return buildRequest({ job, order, supplierId: supplier.id, partId: lowStockPart.id });
  }
  return { audience: 'staff', scope, arrange: arrangeCaseRequest };
}

function createOrderCase(body?) {
  return createCase(({ order }) => ({ params: { id: order.id }, body }));
}

export const cases = {
  listSuppliers: createCase(({ supplierId }) => ({ protectedText: supplierId }), 'garage'),
  createSupplier: { audience: 'staff', scope: 'none', arrange: () => ({ body: { name: 'Apex' } }) },
  updateSupplier: createCase(
    ({ supplierId }) => ({ params: { id: supplierId }, body: { name: 'Apex' } }),
    'garage',
  ),
  listOrderSuggestions: createCase(({ partId }) => ({ protectedText: partId })),
  assignSupplier: createCase(({ supplierId, partId }) => ({ body: { supplierId, partId } })),
  listPartOrders: createCase(({ order }) => ({ protectedText: order.id })),
  countPartOrders: createCase(({ order }) => ({ query: { locationId: order.locationId } })),
  listJobPartOrders: createCase(({ job }) => ({ params: { id: job.id } })),
  createPartOrders: createCase(({ supplierId, partId }) => ({
    body: { supplierId, expectedAt: EXPECTED_AT, items: [{ partId, qty: 2 }] },
  })),
  updatePartOrder: createOrderCase({ qty: 3, supplierReference: 'LP-1' }),
  changeOrderStatus: createOrderCase({
    status: 'received',
    expectedStatus: 'ordered',
    unitCost: 9,
  }),
  emailPartOrder: createOrderCase(),
};
