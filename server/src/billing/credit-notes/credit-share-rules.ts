import { roundAmount, scaleAmount, splitAmount, sumDecimals } from '../../pricing/decimals.js';
import type { NetAmounts, Totals } from '../../pricing/pricing.schemas.js';
import type { CreditShare } from './credit-notes.schemas.js';

type CreditableLine = NetAmounts & { id: string };

export interface CreditableInvoice extends Totals {
  currency: string;
  /** Without discounts. */
  lines: CreditableLine[];
  creditNotes: (CreditShare & { lineIds: string[] })[];
}

/** Omits `exemptAmount`, which describes the whole invoice. */
function createShare(subtotal: number, taxAmounts: CreditShare['taxes']): CreditShare {
  const taxes = taxAmounts.map(({ name, ratePct, taxableAmount, amount }) => ({
    name,
    ratePct,
    taxableAmount,
    amount,
  }));
  const tax = sumDecimals(taxes.map(({ amount }) => amount));
  return { subtotal, taxes, tax, total: sumDecimals([subtotal, tax]) };
}

/** Applies `operation` to each pair of amounts. Both shares list their taxes in the same order. */
function combineShares(
  first: CreditShare,
  second: CreditShare,
  operation: (first: number, second: number) => number,
): CreditShare {
  const taxes = first.taxes.map((tax, index) => ({
    ...tax,
    taxableAmount: operation(tax.taxableAmount, second.taxes[index]?.taxableAmount ?? 0),
    amount: operation(tax.amount, second.taxes[index]?.amount ?? 0),
  }));
  return createShare(operation(first.subtotal, second.subtotal), taxes);
}

function subtractShare(first: CreditShare, second: CreditShare): CreditShare {
  return combineShares(first, second, (minuend, subtrahend) => sumDecimals([minuend, -subtrahend]));
}

/** A stored invoice can have two decimals in a currency without any. `XXX` rounds to two. */
export function getRoundingCurrency({ currency, subtotal, total }: CreditableInvoice): string {
  const isRounded = [subtotal, total].every((amount) => roundAmount(amount, currency) === amount);
  return isRounded ? currency : 'XXX';
}

/** Scales `share` down to `total`. No amount of the result exceeds its counterpart in `share`. */
function prorateShare(share: CreditShare, total: number, currency: string): CreditShare {
  if (total === share.total) {
    return share;
  }
  const weights = [...share.taxes.map(({ amount }) => amount), share.subtotal];
  const amounts = splitAmount(total, weights, currency);
  const subtotal = amounts.at(-1) ?? 0;
  const taxes = share.taxes.map((tax, index) => ({
    ...tax,
    taxableAmount:
      subtotal === 0 ? 0 : scaleAmount(tax.taxableAmount, subtotal, share.subtotal, currency),
    amount: amounts[index] ?? 0,
  }));
  return createShare(subtotal, taxes);
}

export function removeIncludedTaxes(
  invoice: CreditableInvoice,
  amount: number,
  taxNames: string[],
): number {
  const includedRates = invoice.taxes
    .filter(({ name }) => invoice.isTaxInclusive && taxNames.includes(name))
    .map(({ ratePct }) => ratePct);
  return (amount * 100) / sumDecimals([100, ...includedRates]);
}

/** Splits the stored amounts over the lines, so that the shares of all lines sum to the invoice. */
function sumLineShares(invoice: CreditableInvoice, lineIds: string[]): CreditShare {
  const { lines } = invoice;

  function sumSelectedShares(amount: number, getWeight: (line: CreditableLine) => number): number {
    const shares = splitAmount(amount, lines.map(getWeight), getRoundingCurrency(invoice));
    return sumDecimals(
      lines.map(({ id }, index) => (lineIds.includes(id) ? (shares[index] ?? 0) : 0)),
    );
  }

  const taxes = invoice.taxes.map((tax) => {
    function getTaxedAmount(line: CreditableLine): number {
      return line.taxNames.includes(tax.name)
        ? removeIncludedTaxes(invoice, line.taxedAmount, line.taxNames)
        : 0;
    }
    return {
      ...tax,
      taxableAmount: sumSelectedShares(tax.taxableAmount, getTaxedAmount),
      amount: sumSelectedShares(tax.amount, getTaxedAmount),
    };
  });
  if (invoice.isTaxInclusive && !invoice.isTaxExempt) {
    const displayedTotal = sumSelectedShares(invoice.total, (line) => line.netAmount);
    const subtotal = sumDecimals([displayedTotal, ...taxes.map(({ amount }) => -amount)]);
    return createShare(Math.max(0, subtotal), taxes);
  }
  const subtotal = sumSelectedShares(invoice.subtotal, (line) =>
    removeIncludedTaxes(invoice, line.netAmount, line.taxNames),
  );
  return createShare(subtotal, taxes);
}

export function calculateUncreditedShare(invoice: CreditableInvoice): CreditShare {
  return invoice.creditNotes.reduce(subtractShare, createShare(invoice.subtotal, invoice.taxes));
}

/** `amount` is at most the uncredited total, whose taxes it shares in proportion. */
export function calculateAmountCredit(invoice: CreditableInvoice, amount: number): CreditShare {
  return prorateShare(calculateUncreditedShare(invoice), amount, getRoundingCurrency(invoice));
}

/**
 * Credits the lines' own taxes, up to the uncredited total. Where credits of an amount have used up
 * a tax or the subtotal, the shortfall comes from the other uncredited amounts.
 */
export function calculateLineCredit(invoice: CreditableInvoice, lineIds: string[]): CreditShare {
  const uncreditedShare = calculateUncreditedShare(invoice);
  const lineShare = sumLineShares(invoice, lineIds);
  if (lineShare.total >= uncreditedShare.total) {
    return uncreditedShare;
  }
  const cappedShare = combineShares(lineShare, uncreditedShare, Math.min);
  const shortfall = prorateShare(
    subtractShare(uncreditedShare, cappedShare),
    subtractShare(lineShare, cappedShare).total,
    getRoundingCurrency(invoice),
  );
  return combineShares(cappedShare, shortfall, (...amounts) => sumDecimals(amounts));
}
