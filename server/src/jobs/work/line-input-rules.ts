import { FieldError } from '../../common/errors/api-error.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import { isDiscount } from '../../pricing/line-total-rules.js';
import type { LineKind } from '../../pricing/pricing.schemas.js';
import type { LineItemInput, LineItemUpdate } from './line-items.schemas.js';
import type { LineEdit, LineRow } from './line-rules.js';

type LinePrice = Pick<LineRow, 'qty' | 'unitPrice' | 'ratePct' | 'maxAmount' | 'taxable'>;

function rejectField(fieldName: keyof LineItemUpdate, message: string): never {
  throw new FieldError('VALIDATION_FAILED', fieldName, message);
}

function validateLineKind(kind: LineKind, input: LineItemUpdate): void {
  const { unitPrice, ratePct, maxAmount, isOptional } = input;
  if (isOptional && isDiscount({ kind })) {
    rejectField('isOptional', 'Must be false for kind discount, but is true');
  }
  if (unitPrice !== undefined && unitPrice < 0 !== isDiscount({ kind })) {
    const message = `Must be negative exactly for a discount, but is ${unitPrice} for kind ${kind}`;
    rejectField('unitPrice', message);
  }
  if (ratePct && kind !== 'fee' && kind !== 'discount') {
    rejectField('ratePct', `Allowed only for kinds fee and discount, but kind is ${kind}`);
  }
  if (maxAmount && kind !== 'fee') {
    rejectField('maxAmount', `Allowed only for kind fee, but kind is ${kind}`);
  }
}

/** Merges `input` into the `stored` price. `input.unitPrice` replaces a stored `ratePct`. */
function resolvePrice(kind: LineKind, input: LineItemUpdate, stored?: LinePrice): LinePrice {
  validateLineKind(kind, input);
  const merged = { ...stored, ...input };
  const taxable = merged.taxable ?? (isDiscount({ kind }) ? null : true);
  const ratePct = input.unitPrice === undefined ? merged.ratePct : input.ratePct;
  if (ratePct) {
    if (input.qty !== undefined || input.unitPrice !== undefined) {
      rejectField('ratePct', `Expected no qty or unitPrice with ratePct ${ratePct}`);
    }
    return { qty: 1, unitPrice: 0, ratePct, maxAmount: merged.maxAmount ?? null, taxable };
  }
  if (input.maxAmount) {
    rejectField('maxAmount', 'Allowed only with ratePct');
  }
  const unitPrice = stored?.ratePct ? input.unitPrice : merged.unitPrice;
  return {
    qty: merged.qty ?? rejectField('qty', 'Required without ratePct'),
    unitPrice: unitPrice ?? rejectField('unitPrice', 'Required without ratePct'),
    ratePct: null,
    maxAmount: null,
    taxable,
  };
}

/** Accepts a `unitPrice` that `line` has or had approved, even with more decimals than `currency`. */
export function validateLineAmounts(input: LineItemUpdate, currency: string, line?: LineRow): void {
  if (![line?.unitPrice, line?.approvedValues?.unitPrice].includes(input.unitPrice)) {
    validateAmount('unitPrice', input.unitPrice, currency);
  }
  validateAmount('maxAmount', input.maxAmount, currency);
}

export function createLinePrice(input: LineItemInput): LinePrice {
  return resolvePrice(input.kind, input);
}

/** Returns the edit for `update`, without its `groupId`. */
export function createLineEdit(line: LineRow, update: LineItemUpdate): LineEdit {
  const { description = line.description, groupId = line.groupId, isOptional } = update;
  const isFee = line.kind === 'fee';
  if (isFee && line.groupId === null && (groupId || isOptional)) {
    rejectField(groupId ? 'groupId' : 'isOptional', 'Not allowed for an automatic fee');
  }
  const isJobWide = groupId === line.groupId ? line.isJobWide : isFee && groupId === null;
  return { ...resolvePrice(line.kind, update, line), description, isJobWide };
}
