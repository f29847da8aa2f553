import { readBody } from '../support/api-client.js';

/** Adds `values`, which maps each changed field to `[oldValue, newValue]`. */
async function readChanges(request) {
  const { items } = await readBody(request);
  return items.map((change) => ({
    ...change,
    values: Object.fromEntries(
      change.fields.map(({ name, oldValue, newValue }) => [name, [oldValue, newValue]]),
    ),
  }));
}

export function listChanges(admin, query = {}) {
  return readChanges(admin.get('/changes').query(query));
}

export function listJobChanges(staff, jobId) {
  return readChanges(staff.get(`/jobs/${jobId}/changes`));
}
