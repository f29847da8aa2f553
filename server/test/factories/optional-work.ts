import { readBody } from '../support/api-client.js';
import { LABOUR_LINE, PART_LINE, requestResponse, sendLines } from './estimates.js';
import { createRepeatJob } from './history.js';

export const OPTIONAL_LINE = { ...PART_LINE, isOptional: true };

/** At 20% tax the total is 144.00, or 108.00 without the optional line. */
export function sendOptionalEstimate(staff, job, extraLines = []) {
  return sendLines(staff, job, [LABOUR_LINE, OPTIONAL_LINE, ...extraLines]);
}

export function buildRequiredSelection({ lines }) {
  return { declinedLineIds: lines.filter((line) => line.isOptional).map((line) => line.id) };
}

/** By default, approves the estimate without its optional lines. */
export function requestPartialApproval(
  staff,
  estimate,
  selection = buildRequiredSelection(estimate),
) {
  return staff
    .post(`/estimates/${estimate.id}/response`)
    .send({ status: 'approved', responseChannel: 'phone', ...selection });
}

/** Declines `line` on `job`, and opens the vehicle's next job. */
export async function createDeclinedSuggestion(staff, job, line = PART_LINE) {
  const estimate = await sendLines(staff, job, [line]);
  await readBody(requestResponse(staff, estimate, 'declined'));
  return { lineId: estimate.lines[0].id, nextJob: await createRepeatJob(staff, job) };
}

export function getWorkSuggestions(staff, job) {
  return readBody(staff.get(`/jobs/${job.id}/work-suggestions`));
}
