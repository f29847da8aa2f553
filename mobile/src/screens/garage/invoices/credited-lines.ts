import type { CreditNote, Invoice } from '@/api/schema.generated';

export function findLineCreditNote(
  { creditNotes }: Invoice,
  lineId: string,
): CreditNote | undefined {
  return creditNotes.find(({ lineIds }) => lineIds.includes(lineId));
}

/** Keeps `selectedIds`, so that a line that another device has credited can be deselected. */
export function listCreditableLines(invoice: Invoice, selectedIds: string[]): Invoice['lines'] {
  return invoice.lines.filter(
    ({ id, total }) => total > 0 && (selectedIds.includes(id) || !findLineCreditNote(invoice, id)),
  );
}
