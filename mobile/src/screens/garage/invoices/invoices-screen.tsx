import { type ReactElement, useState } from 'react';
import { useInvoices, useUnpaidTotal } from '@/api/invoices';
import type { Invoice, UnpaidTotal } from '@/api/schema.generated';
import { LocationSwitcher } from '@/components/garage/location-switcher';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { Card } from '@/components/ui/card';
import { Chips, type Option } from '@/components/ui/chips';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { StateMessageProps } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import { InvoiceListCard } from './invoice-list-card';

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

function UnpaidTotalCard({ balance, invoiceCount }: UnpaidTotal): ReactElement {
  const { currency } = useCurrentGarage();

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="caption">{`To collect on ${formatCount(invoiceCount, 'invoice')}`}</Text>
          <Text variant="display">{formatMoney(balance, currency)}</Text>
        </Column>
        <IconTile icon="coins" color={colors.warning} />
      </Row>
    </Card>
  );
}

export function InvoicesScreen(): ReactElement {
  const locationId = useSelectedLocation()?.id;
  const [status, setStatus] = useState<StatusFilter>();
  const query = useInvoices({ locationId, status });
  const { data: unpaidTotal } = useUnpaidTotal({ locationId });
  return (
    <Screen header={<ScreenHeader title="Invoices" subtitle={<LocationSwitcher />} />}>
      <PagedList
        query={query}
        toolbar={
          <Chips
            label="Filter invoices"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        }
        header={unpaidTotal && unpaidTotal.invoiceCount > 0 && <UnpaidTotalCard {...unpaidTotal} />}
        emptyState={getEmptyState(status)}
        renderItem={(invoice) => <InvoiceListCard invoice={invoice} />}
      />
    </Screen>
  );
}
