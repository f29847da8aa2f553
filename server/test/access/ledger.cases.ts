import { createInvoice, recordPayment } from '../factories/invoices.js';
import { recordDeposit } from '../factories/ledger.js';

const PAYMENT_BODY = { amount: 10, method: 'cheque', reference: '004471', note: 'By post' };

function addressCustomer(job, request) {
  return { params: { id: job.customerId }, ...request };
}

function createOpenInvoiceCase(body?) {
  async function arrangeOpenInvoice({ admin, job }) {
    const invoice = await createInvoice(admin, { job });
    await recordPayment(admin, invoice, 10);
    return addressCustomer(job, { body, protectedText: invoice.id });
  }
  return { audience: 'staff', scope: 'location', arrange: arrangeOpenInvoice };
}

async function arrangePayment({ admin, job }) {
  await createInvoice(admin, { job });
  return addressCustomer(job, { body: { ...PAYMENT_BODY, locationId: job.locationId } });
}

async function arrangeRefund({ admin, job }) {
  await recordDeposit(admin, job, 200);
  return arrangePayment({ admin, job });
}

async function arrangeCorrection({ admin, job }) {
  const { deposits } = await recordDeposit(admin, job, 50);
  return { params: { id: deposits[0].id }, body: { amount: 5, method: 'cash', reason: 'Typo' } };
}

export const cases = {
  recordDeposit: {
    audience: 'staff',
    scope: 'location',
    arrange: ({ job }) => ({ params: { id: job.id }, body: PAYMENT_BODY }),
  },
  getCustomerAccount: createOpenInvoiceCase(),
  listCustomerPayments: createOpenInvoiceCase(),
  previewPayment: createOpenInvoiceCase({}),
  applyCredit: createOpenInvoiceCase({}),
  receivePayment: { audience: 'staff', scope: 'location', arrange: arrangePayment },
  refundCredit: { audience: 'admin', scope: 'location', arrange: arrangeRefund },
  correctPayment: { audience: 'admin', scope: 'location', arrange: arrangeCorrection },
};
