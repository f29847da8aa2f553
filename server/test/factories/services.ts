import { readBody } from '../support/api-client.js';

export function buildServiceInput(overrides = {}) {
  return { name: 'Brake service', defaultLabourHours: 2, labourRate: 45, ...overrides };
}

export function createService(admin, overrides = {}) {
  return readBody(admin.post('/services').send(buildServiceInput(overrides)));
}
