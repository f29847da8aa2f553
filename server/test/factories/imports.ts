import { readBody } from '../support/api-client.js';

export function requestImport(admin, kind, content, query = {}) {
  return admin
    .post(`/imports/${kind}`)
    .query({ locationId: admin.locationId, ...query })
    .attach('file', Buffer.from(content), 'import');
}

export function importFile(admin, kind, content, query?) {
  return readBody(requestImport(admin, kind, content, query));
}
