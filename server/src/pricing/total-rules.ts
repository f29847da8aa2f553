import { sumDecimals } from './decimals.js';
import { splitDiscounts } from './discount-split-rules.js';
import { priceLines, type PricingLine, sumTotals } from './line-total-rules.js';
import type { PricingSettings, TaxAmount, Totals } from './pricing.schemas.js';
import { calculateCombinedRate, calculateTax, calculateTaxableAmount } from './tax-rules.js';

export function calculateTotals(lines: PricingLine[], settings: PricingSettings): Totals {
  const { isTaxInclusive, isTaxExempt } = settings;
  const netLines = splitDiscounts(priceLines(lines, settings.currency), settings);
  const taxes: TaxAmount[] = [];
  let subtotal = sumTotals(netLines);
  for (const tax of settings.taxes) {
    let amount = calculateTax(tax, netLines, settings);
    if (isTaxInclusive) {
      // After a discount with `taxable` false, the prices can be lower than their tax.
      amount = Math.min(amount, subtotal);
      subtotal = sumDecimals([subtotal, -amount]);
    }
    taxes.push({
      name: tax.name,
      ratePct: tax.ratePct,
      taxableAmount: isTaxExempt ? 0 : calculateTaxableAmount(tax, netLines, settings),
      amount: isTaxExempt ? 0 : amount,
      ...(isTaxExempt && isTaxInclusive && { exemptAmount: amount }),
    });
  }
  const tax = sumDecimals(taxes.map(({ amount }) => amount));
  const total = sumDecimals([subtotal, tax]);
  const taxRatePct = calculateCombinedRate(settings.taxes);
  return { subtotal, taxRatePct, taxes, tax, total, isTaxInclusive, isTaxExempt };
}
