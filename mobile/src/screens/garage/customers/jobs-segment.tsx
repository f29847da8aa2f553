import type { ReactElement } from 'react';
import { useJobs } from '@/api/jobs';
import { useQuotes } from '@/api/quotes';
import { InvoiceAmount } from '@/components/invoices/invoice-amount';
import { JobRow } from '@/components/jobs/job-row';
import { PagedList } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/section';
import { QuoteRow } from '../quotes/quote-row';
import { ResultSection } from '../search/result-section';

export function JobsSegment({ customerId }: { customerId: string }): ReactElement {
  const quotesQuery = useQuotes({ customerId });
  const quotes = quotesQuery.data ?? [];
  return (
    <PagedList
      query={useJobs({ customerId })}
      isDivided
      header={
        quotes.length > 0 && (
          <>
            <ResultSection
              title="Quotes"
              query={quotesQuery}
              items={quotes}
              renderItem={(summary) => <QuoteRow summary={summary} />}
            />
            <Section title="Job cards" />
          </>
        )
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
  );
}
