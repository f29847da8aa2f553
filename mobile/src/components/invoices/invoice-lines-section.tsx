import type { ReactElement } from 'react';
import type { CustomerInvoice } from '@/api/schema.generated';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { TotalsSummary } from '@/components/money/totals-summary';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { isLineCredited } from './credited-lines';

export function InvoiceLinesSection({
  invoice,
  currency,
}: {
  invoice: Omit<CustomerInvoice, 'status'>;
  currency: string;
}): ReactElement {
  return (
    <Section title="Work and parts">
      <ListCard>
        {invoice.lines.map((line) => (
          <PricedLineRow
            key={line.id}
            line={line}
            currency={currency}
            warning={isLineCredited(invoice, line.id) ? 'Credited' : null}
            isListRow
          />
        ))}
        <TotalsSummary totals={invoice} currency={currency} />
      </ListCard>
    </Section>
  );
}
