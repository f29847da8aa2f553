import type { ReactElement } from 'react';
import { useCustomers, useVehicleSearch } from '@/api/customers';
import { useInvoices } from '@/api/invoices';
import { useJobs } from '@/api/jobs';
import { useQuotes } from '@/api/quotes';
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
import { QuoteRow } from '../quotes/quote-row';
import { mergeInvoiceMatches } from './invoice-matches';
import { InvoiceMatchRow, VehicleMatchRow } from './result-rows';
import { ResultSection } from './result-section';

const OFFLINE_MESSAGE =
  'Showing open jobs and customers saved on this device. Closed jobs, quotes, vehicles and invoices need a connection.';

/** Placeholder data belongs to the previous search, and offline nothing would replace it. */
function getMatches<Item>({ data = [], isPlaceholderData, isPaused }: PagedQuery<Item>): Item[] {
  return isPlaceholderData && isPaused ? [] : data;
}

/** Covers all of the user's locations, regardless of the location switcher. */
export function SearchResults({ search }: { search: string }): ReactElement {
  const jobsQuery = useJobs({ search });
  const quotesQuery = useQuotes({ search });
  const lostQuotesQuery = useQuotes({ search, isLost: 'true' });
  const customersQuery = useCustomers({ search });
  const vehiclesQuery = useVehicleSearch({ search });
  const invoicesQuery = useInvoices({ search });
  const queries: PagedQuery<unknown>[] = [
    jobsQuery,
    quotesQuery,
    lostQuotesQuery,
    customersQuery,
    vehiclesQuery,
    invoicesQuery,
  ];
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
        title="Quotes"
        query={quotesQuery}
        items={getMatches(quotesQuery)}
        renderItem={(summary) => <QuoteRow summary={summary} />}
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
        query={invoicesQuery.hasNextPage ? invoicesQuery : jobsQuery}
        items={mergeInvoiceMatches(
          getMatches(invoicesQuery),
          isOffline ? [] : getMatches(jobsQuery),
        )}
        renderItem={(invoice) => <InvoiceMatchRow invoice={invoice} />}
      />
      <ResultSection
        title="Lost quotes"
        query={lostQuotesQuery}
        items={getMatches(lostQuotesQuery)}
        renderItem={(summary) => <QuoteRow summary={summary} />}
      />
    </ScrollContent>
  );
}
