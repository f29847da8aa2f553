import { type ReactElement, useState } from 'react';
import { useInvoices, useUnpaidTotal } from '@/api/invoices';
import type { Invoice, UnpaidTotal } from '@/api/schema.generated';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { Chips, type Option } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { SearchField } from '@/components/ui/search-field';
import type { StateMessageProps } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useCurrentGarage } from '@/context/account-context';
import { useSearch } from '@/hooks/use-search';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { InvoiceRow } from './invoice-row';

type InvoiceFilter = Invoice['status'] | 'overdue' | undefined;

function getFilterLabel(filter: NonNullable<InvoiceFilter>): string {
  return filter === 'overdue' ? 'Overdue' : INVOICE_STATUS_APPEARANCE[filter].label;
}

const FILTER_OPTIONS: Option<InvoiceFilter>[] = [
  { value: undefined, label: 'All' },
  ...(['overdue', 'unpaid', 'partial', 'paid', 'void'] as const).map((value) => ({
    value,
    label: getFilterLabel(value),
  })),
];

function getEmptyState(filter: InvoiceFilter): StateMessageProps {
  return filter
    ? {
        icon: 'filter',
        title: `No ${getFilterLabel(filter).toLowerCase()} invoices`,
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
  const [filter, setFilter] = useState<InvoiceFilter>();
  const { searchText, setSearchText, search } = useSearch();
  const query = useInvoices({
    locationId,
    search,
    ...(filter === 'overdue' ? { isOverdue: 'true' } : { status: filter }),
  });
  const { data: unpaidTotal } = useUnpaidTotal({ locationId });
  const isFiltered = filter !== undefined || searchText !== '';
  return (
    <PagedList
      query={query}
      isDivided
      isFiltered={isFiltered}
      toolbar={
        <>
          <SearchField
            placeholder="Invoice number, name or plate"
            value={searchText}
            onChange={setSearchText}
          />
          <Chips
            label="Filter invoices"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      header={
        !isFiltered &&
        unpaidTotal &&
        unpaidTotal.invoiceCount > 0 && <UnpaidTotalRow {...unpaidTotal} />
      }
      emptyState={search ? NO_MATCHES : getEmptyState(filter)}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
    />
  );
}
