import { readBody } from '../support/api-client.js';

export function requestDocumentEmail(staff, kind, documentId, overrides = {}) {
  return staff.post('/document-emails').send({ kind, documentId, ...overrides });
}

export function emailDocument(staff, kind, documentId, overrides?) {
  return readBody(requestDocumentEmail(staff, kind, documentId, overrides));
}
