import type { ReactElement } from 'react';
import { useCustomers, useVehicleSearch } from '@/api/customers';
import { useInvoices } from '@/api/invoices';
import { useJobs } from '@/api/jobs';
import { isServerUnreachable, type PagedQuery } from '@/api/use-api-query';
import { CustomerRow } from '@/components/customers/customer-row';
import { JobRow } from '@/components/jobs/job-row';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { LoadingSkeleton } from '@/components/ui/loading-skeleton';
import { NO_MATCHES } from '@/components/ui/paged-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { mergeInvoiceMatches } from './invoice-matches';
import { InvoiceMatchRow, VehicleMatchRow } from './result-rows';
import { ResultSection } from './result-section';

const OFFLINE_MESSAGE =
  'Showing open jobs and customers saved on this device. Closed jobs, vehicles and invoices need a connection.';

/** Placeholder data belongs to the previous search, and offline nothing would replace it. */
function getMatches<Item>({ data = [], isPlaceholderData, isPaused }: PagedQuery<Item>): Item[] {
  return isPlaceholderData && isPaused ? [] : data;
}

/** Covers all of the user's locations, regardless of the location switcher. */
export function SearchResults({ search }: { search: string }): ReactElement {
  const jobsQuery = useJobs({ search });
  const customersQuery = useCustomers({ search });
  const vehiclesQuery = useVehicleSearch({ search });
  const invoicesQuery = useInvoices({ search });
  const queries: PagedQuery<unknown>[] = [jobsQuery, customersQuery, vehiclesQuery, invoicesQuery];
  const isOffline = queries.some(isServerUnreachable);
  const isError = queries.some((query) => query.isError);
  const isLoading = queries.some((query) => query.isPending || query.isPlaceholderData);
  const isEmpty = queries.every((query) => getMatches(query).length === 0);

  if (isEmpty && isLoading && !isOffline) {
    return <LoadingSkeleton />;
  }
  return (
    <ScrollContent>
      {isOffline && <Text variant="caption">{OFFLINE_MESSAGE}</Text>}
      {isError && (
        <Row>
          <Text variant="caption" role="alert" color={colors.danger} isFlexible>
            Some results couldn’t load.
          </Text>
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            onPress={() => Promise.all(queries.map((query) => query.refetch()))}
          />
        </Row>
      )}
      {isEmpty && !isError && (
        <Column>
          <StateMessage {...NO_MATCHES} />
        </Column>
      )}
      <ResultSection
        title="Jobs"
        query={jobsQuery}
        items={getMatches(jobsQuery)}
        renderItem={(job) => <JobRow job={job} description={job.number} />}
      />
      <ResultSection
        title="Customers"
        query={customersQuery}
        items={getMatches(customersQuery)}
        renderItem={(customer) => <CustomerRow customer={customer} />}
      />
      <ResultSection
        title="Vehicles"
        query={vehiclesQuery}
        items={getMatches(vehiclesQuery)}
        renderItem={(match) => <VehicleMatchRow match={match} />}
      />
      <ResultSection
        title="Invoices"
        query={jobsQuery}
        items={mergeInvoiceMatches(
          getMatches(invoicesQuery),
          isOffline ? [] : getMatches(jobsQuery),
        )}
        renderItem={(invoice) => <InvoiceMatchRow invoice={invoice} />}
      />
    </ScrollContent>
  );
}
