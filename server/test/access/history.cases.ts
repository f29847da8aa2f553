import {
  createLogEntry,
  createReminder,
  deliverJob,
  getFirstOwnVehicle,
  LOG_ENTRY,
} from '../factories/history.js';
import { createJobCase } from './jobs.cases.js';

const DUE_LIMITS = { dueDate: '2030-01-01', dueOdometer: 70_000 };
const REMINDER_INPUT = { ...DUE_LIMITS, title: 'Tyres', timeZone: 'America/Toronto' };

/** An owner's operation. `arrangeRequest` receives the owner and the linked vehicle. */
function createOwnerCase(arrangeRequest) {
  return {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => arrangeRequest(owner, await getFirstOwnVehicle(owner)),
  };
}

function createVehicleCase(body?) {
  return createOwnerCase((_owner, { id }) => ({ params: { id }, body }));
}

function createChildCase(createChild, body?) {
  return createOwnerCase(async (owner, vehicle) => ({
    params: { id: (await createChild(owner, vehicle)).id },
    body,
  }));
}

export const cases = {
  deleteOwnVehicle: createVehicleCase(),
  listOwnServiceRecords: createOwnerCase(async (owner, vehicle) => ({
    protectedText: (await createLogEntry(owner, vehicle)).id,
  })),
  listServiceRecords: createVehicleCase(),
  getHistorySummary: createVehicleCase(),
  createLogEntry: createVehicleCase({ ...LOG_ENTRY, currency: 'CAD', timeZone: 'Asia/Tokyo' }),
  updateLogEntry: createChildCase(createLogEntry, LOG_ENTRY),
  deleteLogEntry: createChildCase(createLogEntry),
  listReminders: createOwnerCase(async (owner, vehicle) => ({
    protectedText: (await createReminder(owner, vehicle)).id,
  })),
  createReminder: createOwnerCase((_owner, { id }) => ({
    body: { ...REMINDER_INPUT, vehicleId: id },
  })),
  updateReminder: createChildCase(createReminder, { ...REMINDER_INPUT, status: 'done' }),
  getServicePlan: createJobCase(),
  updateServicePlan: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin, job }) => ({
      params: { id: (await deliverJob(admin, job)).id },
      body: { nextService: DUE_LIMITS },
    }),
  },
};
