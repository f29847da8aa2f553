import { randomUUID } from 'node:crypto';
import { readBody } from '../support/api-client.js';

export const EXPECTED_AT = '2040-03-01T18:00:00.000Z';

export function createSupplier(staff, overrides = {}) {
  const input = { name: 'Lakeside Parts', email: `${randomUUID()}@example.com`, ...overrides };
  return readBody(staff.post('/suppliers').send(input));
}

export function requestPartOrders(staff, supplier, items, overrides = {}) {
  return staff
    .post('/part-orders')
    .send({ supplierId: supplier.id, expectedAt: EXPECTED_AT, items, ...overrides });
}

export async function createPartOrder(staff, supplier, item, overrides?) {
  return (await readBody(requestPartOrders(staff, supplier, [item], overrides))).items[0];
}

export function requestOrderStatus(staff, order, status, overrides = {}) {
  return staff
    .post(`/part-orders/${order.id}/status`)
    .send({ status, expectedStatus: order.status, ...overrides });
}

export function changeOrderStatus(staff, order, status, overrides?) {
  return readBody(requestOrderStatus(staff, order, status, overrides));
}
