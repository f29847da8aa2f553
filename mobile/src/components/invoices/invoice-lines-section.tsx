import type { ReactElement } from 'react';
import type { CustomerInvoice } from '@/api/schema.generated';
import { LABEL_BY_PART_CONDITION } from '@/components/money/line-calculation';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { TotalsSummary } from '@/components/money/totals-summary';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useIncrementalItems } from '@/hooks/use-incremental-items';
import { joinDetails } from '@/lib/text';
import { isLineCredited } from './credited-lines';

export function InvoiceLinesSection({
  invoice,
  currency,
}: {
  invoice: Omit<CustomerInvoice, 'status'>;
  currency: string;
}): ReactElement {
  const { workDone, purchaseOrder } = invoice.details ?? {};
  const mountedLines = useIncrementalItems(invoice.lines);
  return (
    <Section
      title="Work and parts"
      subtitle={purchaseOrder ? `Purchase order ${purchaseOrder}` : undefined}
    >
      <ListCard>
        {workDone ? <ListRow title="Work done" subtitle={workDone} /> : null}
        {mountedLines.map((line) => (
          <PricedLineRow
            key={line.id}
            line={line}
            currency={currency}
            detail={joinDetails(
              line.partNumber,
              line.partCondition && LABEL_BY_PART_CONDITION[line.partCondition],
            )}
            warning={isLineCredited(invoice, line.id) ? 'Credited' : null}
            isListRow
          />
        ))}
        <TotalsSummary totals={invoice} currency={currency} />
      </ListCard>
    </Section>
  );
}
