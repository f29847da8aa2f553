import fc from 'fast-check';
import { buildRateInput, requestDirectApproval, requestLineItem } from '../factories/estimates.js';
import { requestInvoice, requestVoid } from '../factories/invoices.js';

function selectItem(items, index) {
  return items[index % items.length];
}

/** Selects no group for about half of the indexes. */
function selectGroupId({ groups }, index) {
  return index % 2 === 0 ? null : selectItem(groups, index >> 1)?.id;
}

function requestLineChange({ admin, job }, index, method, createBody = (_line) => ({})) {
  const line = selectItem(job.lineItems, index);
  return line && admin[method](`/line-items/${line.id}`).send(createBody(line));
}

function requestAnswer({ admin, job }, status, index) {
  const estimate = job.estimates.find((version) => version.status === 'sent');
  const declinedLineIds = estimate?.lines
    .filter((line, lineIndex) => line.isOptional && (index >> lineIndex) % 2 === 1)
    .map((line) => line.id);
  const body = { status, declinedLineIds, responseChannel: 'phone' };
  return estimate && admin.post(`/estimates/${estimate.id}/response`).send(body);
}

/** Each returns its request, or undefined when the job has nothing to apply it to. */
const ACTIONS = {
  addPart: ({ admin, job, partId }, { index, qty, price, taxable, flag }) =>
    requestLineItem(admin, job, {
      kind: 'part',
      partId,
      qty,
      unitPrice: price,
      taxable,
      isUsed: flag,
      isOptional: index % 3 === 0,
      groupId: selectGroupId(job, index),
    }),
  addDiscount: ({ admin, job }, { index, price, taxable, flag }) =>
    requestLineItem(admin, job, {
      kind: 'discount',
      qty: 1,
      unitPrice: -price,
      taxable: flag ? null : taxable,
      groupId: selectGroupId(job, index),
    }),
  addOtherWork: ({ admin, job }, { index, qty, price }) =>
    requestLineItem(admin, job, {
      kind: selectItem(['labour', 'sublet', 'fee'], index),
      qty,
      unitPrice: price,
      groupId: selectGroupId(job, index),
    }),
  addRate: ({ admin, job }, { index, ratePct, flag }) =>
    requestLineItem(admin, job, {
      ...buildRateInput(flag ? 'fee' : 'discount', ratePct),
      groupId: selectGroupId(job, index),
    }),
  editRate: (context, { index, ratePct }) =>
    requestLineChange(context, index, 'patch', () => ({ ratePct })),
  editCap: (context, { index, price, flag }) =>
    requestLineChange(context, index, 'patch', () => ({ maxAmount: flag ? price : null })),
  editQty: (context, { index, qty }) => requestLineChange(context, index, 'patch', () => ({ qty })),
  editTax: (context, { index }) =>
    requestLineChange(context, index, 'patch', (line) => ({ taxable: !line.taxable })),
  editPrice: (context, { index, price }) =>
    requestLineChange(context, index, 'patch', (line) => ({
      unitPrice: line.kind === 'discount' ? -price : price,
    })),
  moveLine: (context, { index }) =>
    requestLineChange(context, index, 'patch', () => ({
      groupId: selectGroupId(context.job, index >> 2),
    })),
  deleteLine: (context, { index }) => requestLineChange(context, index, 'delete'),
  sendEstimate: ({ admin, job }) => admin.post(`/jobs/${job.id}/estimate/send`),
  approveEstimate: (context, { index }) => requestAnswer(context, 'approved', index),
  declineEstimate: (context) => requestAnswer(context, 'declined', 0),
  reviseEstimate: ({ admin, job }) => admin.post(`/jobs/${job.id}/estimate/revision`),
  approveDirectly: ({ admin, job }, { flag }) =>
    requestDirectApproval(admin, job, {
      groupIds: job.unapprovedWork.slice(flag ? 1 : 0).map(({ id }) => id),
    }),
  createInvoice: ({ admin, job }, { flag }) =>
    requestInvoice(admin, job, { shouldOmitUnapprovedLines: flag }),
};

export const workActionArbitrary = fc.record({
  name: fc.constantFrom('addPart', 'sendEstimate', 'approveEstimate', ...Object.keys(ACTIONS)),
  index: fc.nat(255),
  qty: fc.constantFrom(0.5, 1, 2, 3.5),
  price: fc.constantFrom(0.99, 20, 49.95, 100),
  ratePct: fc.constantFrom(2.5, 10, 33.333, 100),
  taxable: fc.boolean(),
  flag: fc.boolean(),
});

/** An invoice locks the lines, so the action after it is always its void. */
export function requestWorkAction(context, action) {
  const { admin, job } = context;
  return job.invoice ? requestVoid(admin, job.invoice) : ACTIONS[action.name](context, action);
}
