import { issueCreditNote } from '../factories/credit-notes.js';
import { sendLines } from '../factories/estimates.js';
import { createInvoice } from '../factories/invoices.js';
import { getTrackingToken } from '../factories/jobs.js';
import { recordDeposit } from '../factories/ledger.js';

/** `createRecord(admin, job)` returns the record whose `id` the route takes. */
function createDocumentCase(createRecord, audience = 'staff', scope = 'location') {
  async function arrangeDocumentRequest({ admin, job }) {
    const { id } = await createRecord(admin, job);
    return { params: audience === 'public' ? { id, token: getTrackingToken(job) } : { id } };
  }
  return { audience, scope, arrange: arrangeDocumentRequest };
}

async function createCreditNote(admin, job) {
  const invoice = await createInvoice(admin, { job });
  return (await issueCreditNote(admin, invoice, { amount: 10 })).creditNotes[0];
}

async function createDeposit(admin, job) {
  return (await recordDeposit(admin, job, 10)).deposits[0];
}

export const cases = {
  getEstimatePdf: createDocumentCase(sendLines),
  getOwnEstimatePdf: createDocumentCase(sendLines, 'user', 'owner'),
  getTrackedEstimatePdf: createDocumentCase(sendLines, 'public', 'none'),
  getCreditNotePdf: createDocumentCase(createCreditNote),
  getOwnCreditNotePdf: createDocumentCase(createCreditNote, 'user', 'owner'),
  getTrackedCreditNotePdf: createDocumentCase(createCreditNote, 'public', 'none'),
  getJobSheetPdf: createDocumentCase((_admin, job) => job),
  getReceiptPdf: createDocumentCase(createDeposit),
  getStatementPdf: createDocumentCase((_admin, job) => ({ id: job.customerId }), 'staff', 'garage'),
};
