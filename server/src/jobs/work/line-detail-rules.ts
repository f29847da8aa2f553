import { FieldError } from '../../common/errors/api-error.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import type { LineKind } from '../../pricing/pricing.schemas.js';
import { lineDetailsSchema, type LineItemUpdate } from './line-items.schemas.js';

function isCostedKind(kind: LineKind): boolean {
  return kind === 'part' || kind === 'sublet';
}

export function isUncosted(line: { kind: LineKind; unitCost?: number | null }): boolean {
  return isCostedKind(line.kind) && typeof line.unitCost !== 'number';
}

/** Accepts `storedUnitCost` even with more decimals than `currency`. */
export function validateLineDetails(
  kind: LineKind,
  input: LineItemUpdate,
  currency: string,
  storedUnitCost?: number | null,
): void {
  for (const fieldName of lineDetailsSchema.keyof().options) {
    const isAllowed = fieldName === 'unitCost' ? isCostedKind(kind) : kind === 'part';
    if (!isAllowed && (input[fieldName] ?? null) !== null) {
      throw new FieldError('VALIDATION_FAILED', fieldName, `Not allowed for kind ${kind}`);
    }
  }
  validateAmount('unitCost', input.unitCost, currency, storedUnitCost ?? undefined);
}

export function hasOnlyLineDetails(update: LineItemUpdate): boolean {
  const fieldNames = Object.keys(update);
  return fieldNames.length > 0 && fieldNames.every((name) => name in lineDetailsSchema.shape);
}
