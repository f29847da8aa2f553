import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { JobInvoice } from '@/api/schema.generated';
import { Section } from '@/components/ui/section';
import { InvoiceBalanceCard } from './invoice-balance-card';

interface CustomerInvoiceSectionProps {
  access: JobAccess;
  invoice: JobInvoice;
  currency: string;
}

export function CustomerInvoiceSection(props: CustomerInvoiceSectionProps): ReactElement {
  return (
    <Section title="Invoice">
      <InvoiceBalanceCard title={props.invoice.number} {...props} />
    </Section>
  );
}
