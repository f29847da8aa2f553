import type { InvoiceSummary, JobSummary } from '@/api/schema.generated';

export interface InvoiceMatch extends Pick<
  InvoiceSummary,
  'id' | 'number' | 'status' | 'total' | 'credited' | 'currency'
> {
  customer: { name: string };
  vehicle: { plate: string };
}

/** Returns `invoices`, followed by the other invoices of the matching `jobs`. */
export function mergeInvoiceMatches(invoices: InvoiceMatch[], jobs: JobSummary[]): InvoiceMatch[] {
  const jobInvoices = jobs.flatMap(({ invoice, currency, customerName, vehicle }) =>
    invoice && !invoices.some(({ id }) => id === invoice.id)
      ? [{ ...invoice, currency, vehicle, customer: { name: customerName } }]
      : [],
  );
  return [...invoices, ...jobInvoices];
}
