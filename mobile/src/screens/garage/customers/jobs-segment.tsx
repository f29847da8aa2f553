import type { ReactElement } from 'react';
import { useJobs } from '@/api/jobs';
import { InvoiceAmount } from '@/components/invoices/invoice-amount';
import { JobRow } from '@/components/jobs/job-row';
import { PagedList } from '@/components/ui/paged-list';

export function JobsSegment({ customerId }: { customerId: string }): ReactElement {
  return (
    <PagedList
      query={useJobs({ customerId })}
      isDivided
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
