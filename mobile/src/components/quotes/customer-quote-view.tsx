import type { ReactElement } from 'react';
import type { JobAccess } from '@/api/customer-jobs';
import type { CustomerJob, CustomerQuoteState } from '@/api/schema.generated';
import { EstimateActionBar } from '@/components/customer-job/estimate-action-bar';
import { EstimateSection } from '@/components/customer-job/estimate-section';
import { GarageContactRow } from '@/components/customer-job/visit-details';
import { DocumentActions } from '@/components/documents/document-actions';
import { getEstimateDocument } from '@/components/documents/estimate-document';
import { useGroupSelection } from '@/components/money/use-group-selection';
import { WorkBreakdown } from '@/components/money/work-breakdown';
import { GuestFooter } from '@/components/tracking/guest-footer';
import { ListCard } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { QuoteActionBar } from './quote-action-bar';
import { QuoteBookingCard } from './quote-booking-card';
import { isAcceptable } from './quote-rules';
import { QuoteStatusCard } from './quote-status-card';

interface CustomerQuoteViewProps {
  access: JobAccess;
  job: CustomerJob;
  quote: CustomerQuoteState;
}

/** Replaces `CustomerJobView` until the quote is checked in. */
export function CustomerQuoteView({ access, job, quote }: CustomerQuoteViewProps): ReactElement {
  const { approvedWork, currency, estimates } = job;
  const sentEstimate = estimates.find(({ status }) => status === 'sent');
  const approvedEstimate = job.estimateSummaries.find(({ status }) => status === 'approved');
  const pendingEstimate = isAcceptable(quote) ? sentEstimate : undefined;
  const selection = useGroupSelection(access, pendingEstimate);
  return (
    <>
      <ScrollContent>
        <QuoteStatusCard quote={quote} vehicle={job.vehicle} description={job.complaint} />
        <QuoteBookingCard access={access} job={job} quote={quote} />
        {pendingEstimate && (
          <EstimateSection
            access={access}
            job={job}
            estimate={pendingEstimate}
            selection={selection}
          />
        )}
        {sentEstimate && quote.status === 'expired' && (
          <Section title="What was quoted" subtitle="Prices may have changed since.">
            <WorkBreakdown work={sentEstimate} currency={currency} />
          </Section>
        )}
        {!pendingEstimate && approvedWork && quote.status !== 'lost' && (
          <Section title="Accepted work">
            <WorkBreakdown work={approvedWork} currency={currency} />
            {approvedEstimate && (
              <DocumentActions
                document={getEstimateDocument(approvedEstimate, job)}
                access={access}
              />
            )}
          </Section>
        )}
        <ListCard>
          <GarageContactRow job={job} />
        </ListCard>
        <GuestFooter />
      </ScrollContent>
      {pendingEstimate ? (
        <EstimateActionBar
          access={access}
          estimate={pendingEstimate}
          currency={currency}
          selection={selection}
          isQuote
        />
      ) : (
        <QuoteActionBar access={access} job={job} status={quote.status} />
      )}
    </>
  );
}
