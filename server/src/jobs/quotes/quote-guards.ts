import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import { getJobView } from '../job-views.repository.js';
import type { CheckedInJob, JobRow } from '../jobs.repository.js';
import { createQuoteState } from './quote-rules.js';
import type { QuoteState } from './quote-state.schemas.js';

export function rejectQuote(job: JobRow): asserts job is CheckedInJob {
  if (job.isQuote) {
    throw new ApiError(
      'QUOTE_NOT_CHECKED_IN',
      `jobId ${job.id} is the quote ${job.number}, and this operation requires its check-in`,
    );
  }
}

/** Has no scope filter: the caller has already established access to `quoteId`. */
export async function requireQuoteState(
  client: DatabaseClient,
  quoteId: string,
): Promise<QuoteState> {
  const job = await getJobView(client, quoteId);
  if (!job.storedQuote) {
    throw new ApiError('QUOTE_CHECKED_IN', `quoteId ${quoteId} is the job ${job.number}`);
  }
  return createQuoteState(job.storedQuote, job, client.clock.getCurrentTime());
}

export function rejectLostQuote(quoteId: string, { status }: QuoteState): void {
  if (status === 'lost') {
    throw new ApiError('QUOTE_LOST', `quoteId ${quoteId} has status lost`);
  }
}

/** Throws for a lost or expired quote. Does nothing for a job. */
export async function rejectUnacceptableQuote(client: DatabaseClient, job: JobRow): Promise<void> {
  if (!job.isQuote) {
    return;
  }
  const quote = await requireQuoteState(client, job.id);
  rejectLostQuote(job.id, quote);
  if (quote.isExpired) {
    throw new ApiError('QUOTE_EXPIRED', `quoteId ${job.id} has expiryDate ${quote.expiryDate}`);
  }
}

/** Throws for a quote without a confirmed booking. Does nothing for a job. */
export async function rejectUnbookedQuote(client: DatabaseClient, job: JobRow): Promise<void> {
  if (job.isQuote && (await requireQuoteState(client, job.id)).status !== 'booked') {
    throw new ApiError('QUOTE_NOT_BOOKED', `quoteId ${job.id} has no confirmed booking`);
  }
}
