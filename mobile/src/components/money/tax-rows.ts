import type { TaxAmount, Totals } from '@/api/schema.generated';
import { formatQuantity } from '@/lib/money';

interface TaxRow {
  label: string;
  amount: number;
}

export function formatTaxLabel({ name, ratePct }: Pick<TaxAmount, 'name' | 'ratePct'>): string {
  return `${name} ${formatQuantity(ratePct)}%`;
}

/** Returns the rows between the lines and their total. */
export function listTaxRows({ subtotal, taxes, isTaxInclusive, isTaxExempt }: Totals): TaxRow[] {
  if (isTaxInclusive && isTaxExempt) {
    return taxes.flatMap((tax) =>
      tax.exemptAmount
        ? { label: `Exempt from ${formatTaxLabel(tax)}`, amount: -tax.exemptAmount }
        : [],
    );
  }
  const subtotalRow = { label: isTaxInclusive ? 'Before tax' : 'Subtotal', amount: subtotal };
  if (isTaxExempt) {
    return [subtotalRow, { label: 'Tax exempt', amount: 0 }];
  }
  const suffix = isTaxInclusive ? ', included in prices' : '';
  return [
    subtotalRow,
    ...taxes.map((tax) => ({ label: formatTaxLabel(tax) + suffix, amount: tax.amount })),
  ];
}

/** Labels the unapproved part of a group's subtotal. */
export function getExtraLabel(isTaxInclusive: boolean): string {
  return isTaxInclusive ? 'Extra' : 'Extra before tax';
}
