import { randomUUID } from 'node:crypto';
import { priceWork } from '../../src/jobs/estimates/estimate-rules.js';
import { isSent } from '../../src/jobs/work/line-rules.js';
import { buildSettings } from './pricing.js';

export const PRICING = buildSettings(10);

/** Builds an in-memory `LineRow` with `qty` 1, in a group of its own. */
export function buildLine(status, total, overrides = {}) {
  const values = {
    description: 'Brake pads',
    qty: 1,
    unitPrice: total,
    total,
    taxable: true,
    ratePct: null,
    maxAmount: null,
  };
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

/** Builds an approved fee or discount with `ratePct`, on the whole job. */
export function buildRateLine(kind, ratePct, maxAmount = null) {
  const line = buildLine('approved', 0, { kind, groupId: null, ratePct, maxAmount });
  return { ...line, approvedValues: { ...line.approvedValues, ratePct, maxAmount } };
}

/** Builds a `JobWork` with optional groups and 10% tax. Its sent lines form a pending estimate. */
export function buildWork(lines) {
  const groupIds = new Set(lines.flatMap((line) => line.groupId ?? []));
  const groups = [...groupIds].map((id) => ({ id, title: null, isOptional: true }));
  const work = { lines, groups, estimates: [], pricing: PRICING };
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
