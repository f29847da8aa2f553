import { Decimal } from 'decimal.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import { sumDecimals } from '../../pricing/decimals.js';

/** A target without any ID is credit. */
export interface AllocationTarget {
  jobId?: string | null;
  invoiceId?: string | null;
  refundId?: string | null;
}

export interface Allocation extends AllocationTarget {
  id: number;
  paymentId: string;
  amount: number;
}

export interface InvoiceShare {
  invoiceId: string;
  jobId: string;
  amount: number;
}

export const CREDIT_TARGET: AllocationTarget = {};

export function sumAmounts(items: { amount: number }[]): number {
  return sumDecimals(items.map(({ amount }) => amount));
}

/** Takes up to `amount` from `items` in order. Returns those that contribute, with their share. */
export function takeAmount<Item extends { amount: number }>(items: Item[], amount: number): Item[] {
  let remainingAmount = amount;
  return items.flatMap((item) => {
    const share = Math.min(item.amount, remainingAmount);
    remainingAmount = sumDecimals([remainingAmount, -share]);
    return share > 0 ? [{ ...item, amount: share }] : [];
  });
}

/** Returns the shares that would settle `invoices`. */
export function listBalanceShares(
  invoices: { id: string; jobId: string; balance: number }[],
): InvoiceShare[] {
  return invoices.map(({ id, jobId, balance }) => ({ invoiceId: id, jobId, amount: balance }));
}

/** A stored amount can have more decimals than its currency, and must remain payable. */
export function validateDecimals(
  fieldName: string,
  amount: number,
  currency: string,
  storedAmounts: { amount: number }[],
): void {
  const countDecimals = (value: number): number => new Decimal(value).decimalPlaces();
  if (storedAmounts.every((stored) => countDecimals(stored.amount) < countDecimals(amount))) {
    validateAmount(fieldName, amount, currency);
  }
}

export function validatePaymentDate(date: string, today: string): void {
  if (date > today) {
    throw new FieldError('VALIDATION_FAILED', 'date', `${date} is after the current date ${today}`);
  }
}

/** Splits `amount` as `allocations` states, or else over `balances` in order. Rejects overpayment. */
export function allocatePayment(
  balances: InvoiceShare[],
  { amount, allocations }: { amount: number; allocations?: Omit<InvoiceShare, 'jobId'>[] },
  currency: string,
): InvoiceShare[] {
  const validateShare = (fieldName: string, share: number, balance: number): void => {
    validateDecimals(fieldName, share, currency, balances);
    if (share > balance) {
      throw new FieldError('OVERPAYMENT', fieldName, `${share} exceeds balance ${balance}`);
    }
  };
  const shares = allocations?.map(({ invoiceId, amount: share }, index) => {
    const balance = requireFound(
      balances.find((candidate) => candidate.invoiceId === invoiceId),
      'invoice',
      { invoiceId },
    );
    validateShare(`allocations.${index}.amount`, share, balance.amount);
    return { ...balance, amount: share };
  });
  validateShare('amount', amount, sumAmounts(balances));
  if (shares && sumAmounts(shares) !== amount) {
    const message = `The sum ${sumAmounts(shares)} differs from amount ${amount}`;
    throw new FieldError('VALIDATION_FAILED', 'allocations', message);
  }
  return takeAmount(shares ?? balances, amount);
}

export function validateRefund(sources: Allocation[], amount: number, currency: string): void {
  validateDecimals('amount', amount, currency, sources);
  const paid = sumAmounts(sources);
  if (amount > paid) {
    throw new FieldError('REFUND_EXCEEDS_PAID', 'amount', `${amount} exceeds paid ${paid}`);
  }
}
