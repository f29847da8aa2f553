import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomer } from '@/api/customers';
import { useJobs } from '@/api/jobs';
import { InvoiceAmount } from '@/components/invoices/invoice-amount';
import { JobRow } from '@/components/jobs/job-row';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { formatCount } from '@/lib/text';
import { CustomerHeaderActions } from './customer-header-actions';
import { CustomerOverview } from './customer-overview';

export function CustomerScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactElement {
  const { customerId } = route.params;
  const navigation = useNavigation();
  const customerQuery = useCustomer(customerId);
  const jobsQuery = useJobs({ customerId });
  const activeVehicles = customerQuery.data?.vehicles.filter(({ isArchived }) => !isArchived);
  const header = (
    <ScreenHeader
      title={customerQuery.data?.name ?? 'Customer'}
      subtitle={activeVehicles && formatCount(activeVehicles.length, 'vehicle')}
      actions={customerQuery.data && <CustomerHeaderActions customer={customerQuery.data} />}
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={customerQuery}>
        {(customer) => (
          <>
            <PagedList
              query={jobsQuery}
              isDivided
              header={
                <>
                  <CustomerOverview customer={customer} />
                  <Section title="Jobs" />
                </>
              }
              emptyState={{
                icon: 'wrench',
                title: 'No jobs yet',
                message: 'Open a job card when the vehicle comes in.',
              }}
              renderItem={(job) => (
                <JobRow
                  job={job}
                  trailing={
                    !job.isOpen && job.invoice ? (
                      <InvoiceAmount {...job.invoice} currency={job.currency} />
                    ) : undefined
                  }
                />
              )}
            />
            <ActionBar>
              <Button
                label="Book"
                accessibilityLabel="Book an appointment"
                icon="calendar"
                variant="secondary"
                onPress={() => navigation.navigate('NewAppointment', { customerId })}
              />
              <Button
                label="New job card"
                icon="plus"
                isFlexible
                onPress={() => navigation.navigate('NewJob', { customerId })}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
