import { readBody } from '../support/api-client.js';

export function requestCreditNote(admin, invoice, input) {
  return admin.post(`/invoices/${invoice.id}/credit-notes`).send({ reason: 'Goodwill', ...input });
}

export function issueCreditNote(admin, invoice, input) {
  return readBody(requestCreditNote(admin, invoice, input));
}
