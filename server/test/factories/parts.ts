import { randomUUID } from 'node:crypto';
import { readBody } from '../support/api-client.js';

export function buildPartInput(staff, overrides = {}) {
  return {
    locationId: staff.locationId,
    sku: `OF-${randomUUID().slice(0, 8)}`,
    name: 'Oil filter',
    qty: 10,
    cost: 18,
    price: 30,
    minQty: 2,
    ...overrides,
  };
}

export function createPart(staff, overrides = {}) {
  return readBody(staff.post('/parts').send(buildPartInput(staff, overrides)));
}
