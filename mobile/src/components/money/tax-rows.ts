import type { LineItem, LocationTax, TaxAmount, Totals } from '@/api/schema.generated';
import { formatMoney, formatQuantity } from '@/lib/money';

interface TaxRow {
  label: string;
  amount: number;
}

export function formatTaxLabel({ name, ratePct }: Pick<TaxAmount, 'name' | 'ratePct'>): string {
  return `${name} ${formatQuantity(ratePct)}%`;
}

/** Returns the rows between the lines and their total. */
export function listTaxRows(
  { subtotal, taxes, isTaxInclusive, isTaxExempt }: Totals,
  currency: string,
): TaxRow[] {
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
  const formatSuffix = ({ taxableAmount }: TaxAmount): string => {
    if (isTaxInclusive) {
      return ', included in prices';
    }
    return taxableAmount === subtotal ? '' : ` on ${formatMoney(taxableAmount, currency)}`;
  };
  return [
    subtotalRow,
    ...taxes.map((tax) => ({ label: formatTaxLabel(tax) + formatSuffix(tax), amount: tax.amount })),
  ];
}

/** Null `locationTaxes` stands for the garage's tax, which covers every kind. */
export function isKindTaxed(kind: LineItem['kind'], locationTaxes: LocationTax[] | null): boolean {
  return (
    kind === 'discount' ||
    (locationTaxes?.some(({ lineKinds }) => lineKinds.includes(kind)) ?? true)
  );
}

/** Labels the unapproved part of a group's subtotal. */
export function getExtraLabel(isTaxInclusive: boolean): string {
  return isTaxInclusive ? 'Extra' : 'Extra before tax';
}
