import { readBody } from '../support/api-client.js';
import { approveLines } from './estimates.js';
import { createJob } from './jobs.js';

export function requestInvoice(staff, job, input?) {
  return staff.post(`/jobs/${job.id}/invoice`).send(input);
}

export function issueInvoice(staff, job, input?) {
  return readBody(requestInvoice(staff, job, input));
}

/** Approves `lines` on `job` and invoices them. The defaults are a new job and a total of 144.00. */
export async function createInvoice(staff, { job, lines } = {}) {
  const invoicedJob = job ?? (await createJob(staff));
  await approveLines(staff, invoicedJob, lines);
  return issueInvoice(staff, invoicedJob);
}

export function requestPayment(staff, invoice, amount) {
  return staff.post(`/invoices/${invoice.id}/payments`).send({ amount, method: 'cash' });
}

export function recordPayment(staff, invoice, amount) {
  return readBody(requestPayment(staff, invoice, amount));
}

export function requestRefund(admin, invoice, amount, note?) {
  return admin.post(`/invoices/${invoice.id}/refunds`).send({ amount, method: 'cash', note });
}

export function requestVoid(admin, invoice, reason = 'Wrong customer') {
  return admin.post(`/invoices/${invoice.id}/void`).send({ reason });
}
