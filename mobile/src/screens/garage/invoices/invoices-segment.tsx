import { type ReactElement, useState } from 'react';
import { useInvoices, useUnpaidTotal } from '@/api/invoices';
import type { Invoice, UnpaidTotal } from '@/api/schema.generated';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { Chips, type Option } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import type { StateMessageProps } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { InvoiceRow } from './invoice-row';

type StatusFilter = Invoice['status'] | undefined;

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: undefined, label: 'All' },
  ...(['unpaid', 'partial', 'paid', 'void'] as const).map((value) => ({
    value,
    label: INVOICE_STATUS_APPEARANCE[value].label,
  })),
];

function getEmptyState(status: StatusFilter): StateMessageProps {
  return status
    ? {
        icon: 'filter',
        title: `No ${INVOICE_STATUS_APPEARANCE[status].label.toLowerCase()} invoices`,
        message: 'Choose another status above.',
      }
    : {
        icon: 'file-invoice',
        title: 'No invoices yet',
        message: 'Create one from a job card once the customer has approved the work.',
      };
}

function UnpaidTotalRow({ balance, invoiceCount }: UnpaidTotal): ReactElement {
  const { currency } = useCurrentGarage();

  return (
    <Row>
      <Text
        variant="caption"
        isFlexible
      >{`To collect on ${formatCount(invoiceCount, 'invoice')}`}</Text>
      <Text variant="section">{formatMoney(balance, currency)}</Text>
    </Row>
  );
}

export function InvoicesSegment(): ReactElement {
  const locationId = useSelectedLocation()?.id;
  const [status, setStatus] = useState<StatusFilter>();
  const query = useInvoices({ locationId, status });
  const { data: unpaidTotal } = useUnpaidTotal({ locationId });
  return (
    <PagedList
      query={query}
      isDivided
      isFiltered={status !== undefined}
      toolbar={
        <Chips
          label="Filter invoices"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
      header={unpaidTotal && unpaidTotal.invoiceCount > 0 && <UnpaidTotalRow {...unpaidTotal} />}
      emptyState={getEmptyState(status)}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
    />
  );
}
