import type { CustomerInvoice, Invoice } from '@/api/schema.generated';

export function isLineCredited(
  { creditNotes }: Pick<CustomerInvoice, 'creditNotes'>,
  lineId: string,
): boolean {
  return creditNotes.some(({ lineIds }) => lineIds.includes(lineId));
}

/** Keeps `selectedIds`, so that a line that another device has credited can be deselected. */
export function listCreditableLines(invoice: Invoice, selectedIds: string[]): Invoice['lines'] {
  return invoice.lines.filter(
    ({ id, total }) => total > 0 && (selectedIds.includes(id) || !isLineCredited(invoice, id)),
  );
}
