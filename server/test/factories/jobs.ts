import { readBody } from '../support/api-client.js';
import { buildCustomerInput, buildVehicleInput } from './customers.js';

export function buildJobInput(staff, { customer = {}, vehicle = {}, ...overrides } = {}) {
  return {
    locationId: staff.locationId,
    newCustomer: buildCustomerInput(customer),
    newVehicle: buildVehicleInput({ ...vehicle, odometer: undefined }),
    odometerIn: 50_000,
    complaint: 'Grinding noise when braking',
    ...overrides,
  };
}

/** Opens a job for a new customer and vehicle, unless `overrides` has their IDs. */
export function createJob(staff, overrides = {}) {
  return readBody(staff.post('/jobs').send(buildJobInput(staff, overrides)));
}

/** Opens a job for a new customer who has the phone number of `owner`. */
export function createOwnerJob(staff, { user }, overrides = {}) {
  return createJob(staff, { customer: { name: user.name, phone: user.phone }, ...overrides });
}

export function requestStageMove(staff, job, stage, overrides = {}) {
  return staff
    .post(`/jobs/${job.id}/stage`)
    .send({ stage, expectedStage: job.stage, ...overrides });
}

export function editJob(staff, { id }, edit) {
  return readBody(staff.patch(`/jobs/${id}`).send(edit));
}

export function reloadJob(staff, { id }) {
  return readBody(staff.get(`/jobs/${id}`));
}

/** Moves the job forward, one stage at a time, until it is at `targetStage`. */
export async function advanceJob(staff, initialJob, targetStage) {
  let job = await reloadJob(staff, initialJob);
  while (job.stage !== targetStage) {
    const nextStage = job.stageSequence[job.stageSequence.indexOf(job.stage) + 1];
    job = await readBody(requestStageMove(staff, job, nextStage));
  }
  return job;
}

export function getTrackingToken(job) {
  return job.trackingUrl.split('/').at(-1);
}

export function getTrackedJob(client, job) {
  return readBody(client.get(`/tracking/${getTrackingToken(job)}`));
}
