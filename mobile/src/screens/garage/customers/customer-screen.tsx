import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCustomerAccount } from '@/api/customer-accounts';
import { useCustomer } from '@/api/customers';
import type { Customer } from '@/api/schema.generated';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Segments } from '@/components/ui/segments';
import { formatCount, joinDetails } from '@/lib/text';
import { AccountSegment } from '../customer-account/account-segment';
import { CustomerActionBar } from './customer-action-bar';
import { CustomerHeaderActions } from './customer-header-actions';
import { CustomerNotices } from './customer-notices';
import { DetailsSegment } from './details-segment';
import { JobsSegment } from './jobs-segment';
import { VehiclesSegment } from './vehicles-segment';

const SEGMENT_OPTIONS = [
  { value: 'account', label: 'Account' },
  { value: 'vehicles', label: 'Vehicles' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'details', label: 'Details' },
] as const;

type SegmentName = (typeof SEGMENT_OPTIONS)[number]['value'];

function formatSubtitle({ activeVehicleCount, paymentTermsDays }: Customer): string {
  return joinDetails(
    formatCount(activeVehicleCount, 'vehicle'),
    paymentTermsDays ? `${paymentTermsDays}-day terms` : null,
  );
}

function CustomerDetail({ customerId }: { customerId: string }): ReactElement {
  const customerQuery = useCustomer(customerId);
  const accountQuery = useCustomerAccount(customerId);
  const { invoiceBalance = 0, credit = 0 } = accountQuery.data ?? {};
  const [segmentName, setSegmentName] = useState<SegmentName>();
  // Selected once, so that a payment that settles the account does not switch the segment.
  if (
    !segmentName &&
    (!accountQuery.isFetching || accountQuery.failureCount > 0 || invoiceBalance > 0)
  ) {
    setSegmentName(invoiceBalance > 0 || credit > 0 ? 'account' : 'vehicles');
  }

  const header = customerQuery.data ? (
    <ScreenHeader
      title={customerQuery.data.name}
      subtitle={formatSubtitle(customerQuery.data)}
      actions={<CustomerHeaderActions customer={customerQuery.data} />}
      segments={
        <Segments options={SEGMENT_OPTIONS} value={segmentName} onChange={setSegmentName} />
      }
    />
  ) : (
    <ScreenHeader title="Customer" />
  );
  return (
    <Screen header={header}>
      <QueryState query={customerQuery}>
        {(customer) => (
          <>
            {segmentName === 'jobs' ? (
              <JobsSegment customerId={customerId} />
            ) : (
              <ScrollContent key={segmentName}>
                {segmentName ? (
                  <CustomerNotices customer={customer} />
                ) : (
                  <LoadingSkeleton isInline />
                )}
                {segmentName === 'account' && (
                  <QueryState query={accountQuery} shape="cards" isInline>
                    {(account) => <AccountSegment customerId={customerId} account={account} />}
                  </QueryState>
                )}
                {segmentName === 'vehicles' && <VehiclesSegment customer={customer} />}
                {segmentName === 'details' && <DetailsSegment customer={customer} />}
              </ScrollContent>
            )}
            {segmentName && (
              <CustomerActionBar
                customerId={customerId}
                isAccountSegment={segmentName === 'account'}
                hasBalance={invoiceBalance > 0}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function CustomerScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactElement {
  const { customerId } = route.params;
  // `popTo` can change `customerId` on the mounted screen, which must then reset its state.
  return <CustomerDetail key={customerId} customerId={customerId} />;
}
