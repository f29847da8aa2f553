import { approveLines } from '../factories/estimates.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { getTrackingToken } from '../factories/jobs.js';

const PAYMENT_BODY = { amount: 10, method: 'card', note: 'Terminal 2' };

/** Invoices the fixture's job, and passes the fixture with its `invoice` to `buildRequest`. */
function createInvoiceCase(buildRequest, audience = 'staff', scope = 'location') {
  async function arrangeInvoiceRequest({ admin, job }) {
    return buildRequest({ admin, job, invoice: await createInvoice(admin, { job }) });
  }
  return { audience, scope, arrange: arrangeInvoiceRequest };
}

function addressInvoice(body?) {
  return ({ invoice }) => ({ params: { id: invoice.id }, body });
}

async function arrangeApprovedJob({ admin, job }) {
  await approveLines(admin, job);
  return { params: { id: job.id } };
}

async function arrangeRefund({ admin, invoice }) {
  await recordPayment(admin, invoice, invoice.total);
  return { params: { id: invoice.id }, body: PAYMENT_BODY };
}

export const cases = {
  createInvoice: { audience: 'staff', scope: 'location', arrange: arrangeApprovedJob },
  listInvoices: createInvoiceCase(({ invoice }) => ({ protectedText: invoice.id })),
  getUnpaidTotal: createInvoiceCase(() => ({ protectedText: '"balance":144' })),
  getInvoice: createInvoiceCase(addressInvoice()),
  getInvoicePdf: createInvoiceCase(addressInvoice()),
  recordPayment: createInvoiceCase(addressInvoice(PAYMENT_BODY)),
  recordRefund: createInvoiceCase(arrangeRefund, 'admin'),
  createCreditNote: createInvoiceCase(
    addressInvoice({ amount: 10, reason: 'Goodwill', refundMethod: 'card' }),
    'admin',
  ),
  previewCreditNote: createInvoiceCase(addressInvoice({ amount: 10 }), 'admin'),
  voidInvoice: createInvoiceCase(addressInvoice({ reason: 'Wrong customer' }), 'admin'),
  getOwnInvoicePdf: createInvoiceCase(({ job }) => ({ params: { id: job.id } }), 'user', 'owner'),
  getTrackedInvoicePdf: createInvoiceCase(
    ({ job }) => ({ params: { token: getTrackingToken(job) } }),
    'public',
    'none',
  ),
};
