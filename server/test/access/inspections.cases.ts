import { recordResult, URGENT_RESULT } from '../factories/inspections.js';
import { readBody } from '../support/api-client.js';
import { createJobCase } from './jobs.cases.js';

const CHECKLIST = { itemNames: ['Tow bar'] };

function createFindingCase(body?) {
  return {
    ...createJobCase(),
    async arrange({ admin, job }) {
      await recordResult(admin, job);
      return { params: { id: job.id }, body };
    },
  };
}

export const cases = {
  getChecklist: {
    audience: 'staff',
    scope: 'garage',
    async arrange({ admin }) {
      await readBody(admin.put('/checklist').send(CHECKLIST));
      return { protectedText: 'Tow bar' };
    },
  },
  replaceChecklist: { audience: 'admin', scope: 'none', arrange: () => ({ body: CHECKLIST }) },
  listOpenInspections: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ protectedText: job.id }),
  },
  listJobCards: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ query: { ids: job.id }, protectedText: job.id }),
  },
  getInspection: createJobCase(),
  recordInspectionResult: createJobCase(URGENT_RESULT),
  markRemainingItemsGood: createJobCase(CHECKLIST),
  shareInspection: createFindingCase(),
  quoteFinding: createFindingCase({ name: URGENT_RESULT.name }),
};
