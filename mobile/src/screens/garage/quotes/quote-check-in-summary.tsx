import type { ReactElement } from 'react';
import type { Job } from '@/api/schema.generated';
import { QuoteSummaryCard } from '@/components/quotes/quote-summary-card';
import { Banner } from '@/components/ui/banner';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDateAtTime } from '@/lib/dates';
import { isBookingDue } from './quote-booking-rules';

/** States what the check-in of the quote `job` does to its work and its booking. */
export function QuoteCheckInSummary({ job }: { job: Job }): ReactElement {
  const now = useCurrentTime();
  const booking = job.quote?.booking;
  return (
    <>
      {job.approvedTotal > 0 ? (
        <QuoteSummaryCard job={job} approvedTotal={job.approvedTotal} />
      ) : (
        <Banner
          icon="info"
          color={colors.blue}
          message={`The work of ${job.number} moves to the job card, where the customer can approve it.`}
        />
      )}
      {booking && !isBookingDue(booking, job.timeZone, now) && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message={`Checking in now cancels the ${formatDateAtTime(booking.start, job.timeZone)} booking.`}
        />
      )}
    </>
  );
}
