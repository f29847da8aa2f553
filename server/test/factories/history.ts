import { readBody } from '../support/api-client.js';
import { advanceJob, createJob, requestStageMove } from './jobs.js';

export const LOG_ENTRY = {
  date: '2026-03-01',
  odometer: 41_000,
  description: 'Wiper blades',
  cost: 38,
};

export async function deliverJob(staff, job, delivery = {}) {
  const readyJob = await advanceJob(staff, job, 'ready');
  return readBody(requestStageMove(staff, readyJob, 'delivered', delivery));
}

/** Opens another job for the customer and vehicle of an earlier one. */
export function createRepeatJob(staff, { customerId, vehicleId }, odometerIn = 51_000) {
  return createJob(staff, {
    customerId,
    vehicleId,
    odometerIn,
    newCustomer: undefined,
    newVehicle: undefined,
  });
}

export function requestLogEntry(owner, vehicle, overrides = {}) {
  return owner
    .post(`/me/vehicles/${vehicle.id}/service-records`)
    .send({ ...LOG_ENTRY, ...overrides });
}

export function createLogEntry(owner, vehicle, overrides = {}) {
  return readBody(requestLogEntry(owner, vehicle, overrides));
}

export function createReminder(owner, vehicle, overrides = {}) {
  const input = { vehicleId: vehicle.id, title: 'Timing belt', dueOdometer: 90_000, ...overrides };
  return readBody(owner.post('/me/reminders').send(input));
}

export async function getFirstOwnVehicle(owner) {
  return (await readBody(owner.get('/me/vehicles'))).items[0];
}
