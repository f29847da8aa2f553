import { addTimeEntry, buildEntryInput, getTorontoInstant } from '../factories/time-entries.js';
import { createJobCase } from './jobs.cases.js';

const timerCase = createJobCase({ tappedAt: getTorontoInstant('09:00') });

const reportCase = {
  audience: 'staff',
  scope: 'location',
  arrange: ({ job }) => ({ query: { locationId: job.locationId } }),
};

function createEntryCase(body?) {
  return {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin, job }) => ({
      params: { id: (await addTimeEntry(admin, job)).id },
      body,
    }),
  };
}

export const cases = {
  startTimer: timerCase,
  stopTimer: timerCase,
  listTimeEntries: createJobCase(),
  createTimeEntry: {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin, job }) => ({ params: { id: job.id }, body: buildEntryInput(admin) }),
  },
  updateTimeEntry: createEntryCase({ endedAt: getTorontoInstant('11:00') }),
  deleteTimeEntry: createEntryCase(),
  getHoursReport: reportCase,
  listClockedEntries: reportCase,
  listBilledLabour: reportCase,
  getHoursCsv: reportCase,
};
