import { randomUUID } from 'node:crypto';
import { listAllItems, readBody } from '../support/api-client.js';
import { createInvoice } from './invoices.js';
import { createJob } from './jobs.js';

export function requestDeposit(staff, job, amount) {
  return staff.post(`/jobs/${job.id}/deposits`).send({ amount, method: 'card' });
}

export function recordDeposit(staff, job, amount) {
  return readBody(requestDeposit(staff, job, amount));
}

export function createCustomerJob(staff, { customerId }) {
  const vehicle = { plate: randomUUID().slice(0, 8) };
  return createJob(staff, { customerId, newCustomer: undefined, vehicle });
}

/** Issues an invoice of 144.00 for a new job of the same customer. */
export async function createCustomerInvoice(staff, record) {
  return createInvoice(staff, { job: await createCustomerJob(staff, record) });
}

export function requestCustomerPayment(staff, { customerId }, amount, overrides = {}) {
  return staff
    .post(`/customers/${customerId}/payments`)
    .send({ locationId: staff.locationId, amount, method: 'cheque', ...overrides });
}

export function requestCustomerRefund(admin, { customerId }, amount, overrides = {}) {
  return admin
    .post(`/customers/${customerId}/refunds`)
    .send({ locationId: admin.locationId, amount, method: 'cash', ...overrides });
}

export function requestCreditAllocation(staff, { customerId }, input = {}) {
  return staff.post(`/customers/${customerId}/credit-allocations`).send(input);
}

export function requestPaymentCorrection(admin, payment, input) {
  return admin.post(`/payments/${payment.id}/corrections`).send(input);
}

export function requestVoidWithPayments(admin, invoice) {
  return admin
    .post(`/invoices/${invoice.id}/void`)
    .send({ reason: 'Wrong price', shouldKeepPayments: true });
}

export function getAccount(staff, { customerId }) {
  return readBody(staff.get(`/customers/${customerId}/account`));
}

export function listCustomerPayments(staff, { customerId }, query?) {
  return listAllItems(staff, `/customers/${customerId}/payments`, query);
}
