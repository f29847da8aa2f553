import { randomUUID } from 'node:crypto';
import { priceWork } from '../../src/jobs/estimates/estimate-rules.js';
import { isSent } from '../../src/jobs/work/line-rules.js';

/** Builds an in-memory `LineRow` with `qty` 1, in a group of its own. */
export function buildLine(status, total, overrides = {}) {
  const values = { description: 'Brake pads', qty: 1, unitPrice: total, total, taxable: true };
  return {
    ...values,
    id: randomUUID(),
    groupId: randomUUID(),
    kind: total < 0 ? 'discount' : 'part',
    status,
    approvedValues: status === 'approved' ? values : null,
    previousValues: null,
    partId: null,
    stockQty: null,
    isUsed: false,
    ...overrides,
  };
}

/** Builds a `JobWork` with optional groups and 10% tax. Its sent lines form a pending estimate. */
export function buildWork(lines) {
  const groupIds = new Set(lines.flatMap((line) => line.groupId ?? []));
  const groups = [...groupIds].map((id) => ({ id, title: null, isOptional: true }));
  const work = { lines, groups, estimates: [], taxRatePct: 10 };
  if (!lines.some(isSent)) {
    return work;
  }
  const estimate = {
    ...priceWork(work, isSent),
    id: randomUUID(),
    status: 'sent',
    isNotified: true,
  };
  return { ...work, estimates: [estimate] };
}
