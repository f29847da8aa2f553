import { getTrackingToken } from '../factories/jobs.js';
import {
  buildRequiredSelection,
  createDeclinedSuggestion,
  sendOptionalEstimate,
} from '../factories/optional-work.js';
import { createService } from '../factories/services.js';
import { createJobCase } from './jobs.cases.js';

async function arrangePreview({ admin, job }, params = {}) {
  const estimate = await sendOptionalEstimate(admin, job);
  return { params: { id: estimate.id, ...params }, body: buildRequiredSelection(estimate) };
}

async function arrangeSuggestion({ admin, job }) {
  const { nextJob, lineId } = await createDeclinedSuggestion(admin, job);
  return { params: { id: nextJob.id, lineId } };
}

export const cases = {
  previewApproval: { audience: 'staff', scope: 'location', arrange: arrangePreview },
  previewOwnApproval: { audience: 'user', scope: 'owner', arrange: arrangePreview },
  previewTrackedApproval: {
    audience: 'public',
    scope: 'none',
    arrange: (fixture) => arrangePreview(fixture, { token: getTrackingToken(fixture.job) }),
  },
  getWorkSuggestions: createJobCase(),
  addDeclinedLine: { audience: 'staff', scope: 'location', arrange: arrangeSuggestion },
  dismissDeclinedLine: { audience: 'staff', scope: 'location', arrange: arrangeSuggestion },
  addJobService: {
    audience: 'staff',
    scope: 'location',
    arrange: async ({ admin, job }) => ({
      params: { id: job.id },
      body: { serviceId: (await createService(admin)).id },
    }),
  },
};
