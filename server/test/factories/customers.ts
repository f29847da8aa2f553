import { readBody } from '../support/api-client.js';
import { generatePhone } from './users.js';

export function buildCustomerInput(overrides = {}) {
  return { name: 'Noor Haddad', phone: generatePhone(), ...overrides };
}

export function buildVehicleInput(overrides = {}) {
  return {
    plate: 'CKTR482',
    make: 'Honda',
    model: 'Civic',
    year: 2019,
    odometer: 50_000,
    ...overrides,
  };
}

export function createCustomer(staff, overrides = {}) {
  return readBody(staff.post('/customers').send(buildCustomerInput(overrides)));
}

export function correctCustomerPhone(staff, { customerId }, phone = generatePhone()) {
  return readBody(staff.patch(`/customers/${customerId}`).send({ phone }));
}

export function createCustomerVehicle(staff, customerId, overrides = {}) {
  return readBody(
    staff.post(`/customers/${customerId}/vehicles`).send(buildVehicleInput(overrides)),
  );
}

export function createOwnVehicle(owner, overrides = {}) {
  return readBody(owner.post('/me/vehicles').send(buildVehicleInput(overrides)));
}
