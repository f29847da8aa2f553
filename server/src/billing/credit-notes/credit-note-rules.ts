import { FieldError } from '../../common/errors/api-error.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import { sumDecimals } from '../../pricing/decimals.js';
import type { Invoice } from '../invoices.schemas.js';
import type { CreditPreview, CreditSelection, CreditShare } from './credit-notes.schemas.js';
import {
  calculateAmountCredit,
  calculateLineCredit,
  calculateUncreditedShare,
} from './credit-share-rules.js';

function priceAmountCredit(invoice: Invoice, amount: number): CreditShare {
  const { total } = calculateUncreditedShare(invoice);
  if (amount > total) {
    throw new FieldError(
      'CREDIT_EXCEEDS_TOTAL',
      'amount',
      `${amount} exceeds the uncredited total ${total}`,
    );
  }
  // A stored total or balance can have more decimals than its currency.
  if (amount !== total && amount !== invoice.balance) {
    validateAmount('amount', amount, invoice.currency);
  }
  return calculateAmountCredit(invoice, amount);
}

function priceLineCredit(invoice: Invoice, lineIds: string[]): CreditShare {
  const lines = invoice.lines.filter((line) => line.kind !== 'discount');
  for (const lineId of lineIds) {
    if (!lines.some(({ id }) => id === lineId)) {
      const message = `${lineId} is a discount or not a line of invoiceId ${invoice.id}`;
      throw new FieldError('VALIDATION_FAILED', 'lineIds', message);
    }
    const creditNote = invoice.creditNotes.find((note) => note.lineIds.includes(lineId));
    if (creditNote) {
      throw new FieldError(
        'LINE_CREDITED',
        'lineIds',
        `${lineId} is credited by ${creditNote.number}`,
      );
    }
  }
  const share = calculateLineCredit({ ...invoice, lines }, lineIds);
  if (share.total === 0) {
    throw new FieldError('NOTHING_TO_CREDIT', 'lineIds', 'Expected an uncredited total above 0');
  }
  return share;
}

/** A credit reduces the balance first. Its `excess` has been paid already. */
export function priceCredit(
  invoice: Invoice,
  { amount, lineIds = [] }: CreditSelection,
): CreditPreview {
  const share =
    amount === undefined ? priceLineCredit(invoice, lineIds) : priceAmountCredit(invoice, amount);
  const difference = sumDecimals([invoice.balance, -share.total]);
  return { ...share, balance: Math.max(0, difference), excess: Math.max(0, -difference) };
}
