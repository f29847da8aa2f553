import { getCalendarDate } from '../../common/calendar.js';
import { isUncosted } from '../../jobs/work/line-detail-rules.js';
import { splitAmount, sumDecimals } from '../../pricing/decimals.js';
import type { TaxAmount } from '../../pricing/pricing.schemas.js';
import type { CreditNote } from '../credit-notes/credit-notes.schemas.js';
import {
  type CreditableInvoice,
  getRoundingCurrency,
  removeIncludedTaxes,
} from '../credit-notes/credit-share-rules.js';
import type { Invoice, InvoiceLine } from '../invoices.schemas.js';

interface SubtotalShares {
  labourSubtotal: number;
  partSubtotal: number;
  feeSubtotal: number;
  subletSubtotal: number;
  exemptSubtotal: number;
  untaxedSubtotal: number;
  uncostedSubtotal: number;
}

/** Its amounts are unsigned. Those of a void or a credit note are negated when stored. */
export interface NewSalesEntry extends SubtotalShares {
  kind: 'invoice' | 'void' | 'credit_note';
  creditNoteId: string | null;
  date: string;
  subtotal: number;
  taxes: TaxAmount[];
  tax: number;
}

/** Returns each line's share of `invoice.subtotal`: after discounts, and without included tax. */
export function splitSubtotal(invoice: CreditableInvoice): number[] {
  const weights = invoice.lines.map(({ netAmount, taxNames }) =>
    removeIncludedTaxes(invoice, netAmount, taxNames),
  );
  return splitAmount(invoice.subtotal, weights, getRoundingCurrency(invoice));
}

/** `lineAmounts` has one element per line of `invoice`. */
function groupLineAmounts({ lines, isTaxExempt }: Invoice, lineAmounts: number[]): SubtotalShares {
  const sumLines = (isIncluded: (line: InvoiceLine) => boolean): number =>
    sumDecimals(lines.map((line, index) => (isIncluded(line) ? (lineAmounts[index] ?? 0) : 0)));
  return {
    labourSubtotal: sumLines(({ kind }) => kind === 'labour'),
    partSubtotal: sumLines(({ kind }) => kind === 'part'),
    feeSubtotal: sumLines(({ kind }) => kind === 'fee'),
    subletSubtotal: sumLines(({ kind }) => kind === 'sublet'),
    exemptSubtotal: sumLines(() => isTaxExempt),
    untaxedSubtotal: sumLines(({ taxNames }) => !isTaxExempt && taxNames.length === 0),
    uncostedSubtotal: sumLines(isUncosted),
  };
}

/**
 * Returns each line's share of `creditNote.subtotal`. A credit of an amount, and the credit that
 * completes an invoice, follow the uncredited amounts, so a fully credited line nets to zero.
 */
function splitCredit(invoice: Invoice, creditNote: Omit<CreditNote, 'number'>): number[] {
  const lineAmounts = splitSubtotal(invoice);
  let uncreditedAmounts = lineAmounts;
  let shares: number[] = [];
  for (const { lineIds, subtotal } of [...invoice.creditNotes, creditNote]) {
    const selectedAmounts = invoice.lines.map(({ id }, index) =>
      lineIds.includes(id) ? (lineAmounts[index] ?? 0) : 0,
    );
    const isLineCredit =
      sumDecimals(selectedAmounts) > 0 && subtotal < sumDecimals(uncreditedAmounts);
    const weights = isLineCredit ? selectedAmounts : uncreditedAmounts;
    shares = splitAmount(subtotal, weights, getRoundingCurrency(invoice));
    uncreditedAmounts = uncreditedAmounts.map((amount, index) =>
      sumDecimals([amount, -(shares[index] ?? 0)]),
    );
  }
  return shares;
}

export function createInvoiceEntry(invoice: Invoice): NewSalesEntry {
  const { subtotal, taxes, tax } = invoice;
  return {
    kind: 'invoice',
    creditNoteId: null,
    date: invoice.issueDate,
    subtotal,
    taxes,
    tax,
    ...groupLineAmounts(invoice, splitSubtotal(invoice)),
  };
}

export function createVoidEntry(invoice: Invoice, now: Date): NewSalesEntry {
  const date = getCalendarDate(now, invoice.timeZone);
  return { ...createInvoiceEntry(invoice), kind: 'void', date };
}

/** `invoice.creditNotes` excludes `creditNote`. */
export function createCreditEntry(
  invoice: Invoice,
  creditNote: Omit<CreditNote, 'number'>,
): NewSalesEntry {
  const { subtotal, taxes, tax } = creditNote;
  return {
    kind: 'credit_note',
    creditNoteId: creditNote.id,
    date: creditNote.issueDate,
    subtotal,
    taxes,
    tax,
    ...groupLineAmounts(invoice, splitCredit(invoice, creditNote)),
  };
}

/** Returns the entries of a non-void `invoice` and of each of its credit notes. */
export function listInvoiceEntries(invoice: Invoice): NewSalesEntry[] {
  const creditEntries = invoice.creditNotes.map((creditNote, index, creditNotes) =>
    createCreditEntry({ ...invoice, creditNotes: creditNotes.slice(0, index) }, creditNote),
  );
  return [createInvoiceEntry(invoice), ...creditEntries];
}
