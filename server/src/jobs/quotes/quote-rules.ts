import { getCalendarDate } from '../../common/calendar.js';
import type { JobSummary } from '../jobs.schemas.js';
import { type CountableLine, listApprovedLines, sumLabourHours } from '../work/approval-rules.js';
import type { QuoteState, QuoteStatus, StoredQuote } from './quote-state.schemas.js';

interface QuoteSource extends Pick<JobSummary, 'estimateStatus' | 'timeZone'> {
  lineAmounts: CountableLine[];
}

function getQuoteStatus(quote: StoredQuote, source: QuoteSource, isExpired: boolean): QuoteStatus {
  if (quote.lostReason !== null) {
    return 'lost';
  }
  if (quote.booking) {
    return quote.booking.status === 'requested' ? 'requested' : 'booked';
  }
  if (listApprovedLines(source.lineAmounts).length > 0) {
    return 'accepted';
  }
  if (source.estimateStatus === 'declined') {
    return 'declined';
  }
  if (isExpired) {
    return 'expired';
  }
  return source.estimateStatus === 'sent' ? 'sent' : 'draft';
}

export function createQuoteState(quote: StoredQuote, source: QuoteSource, now: Date): QuoteState {
  const isExpired = quote.expiryDate < getCalendarDate(now, source.timeZone);
  return {
    ...quote,
    isExpired,
    status: getQuoteStatus(quote, source, isExpired),
    labourHours: sumLabourHours(listApprovedLines(source.lineAmounts)),
  };
}

/** Returns "job JC-000001" or "quote Q-000001", for a text that the customer reads. */
export function formatJobReference(job: { isQuote: boolean; number: string }): string {
  return `${job.isQuote ? 'quote' : 'job'} ${job.number}`;
}
