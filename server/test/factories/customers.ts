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

/** Creates a customer whose vehicles have the plates FLT100, FLT101 and so on. */
export async function createFleet(staff, vehicleCount) {
  const customer = await createCustomer(staff, { name: 'Harbour Couriers' });
  const vehicles = [];
  for (let index = 0; index < vehicleCount; index++) {
    vehicles.push(await createCustomerVehicle(staff, customer.id, { plate: `FLT${100 + index}` }));
  }
  return { ...customer, vehicles };
}
