import type { Job, QuoteState } from '@/api/schema.generated';

export interface QuoteProps {
  job: Job;
  /** The non-null `job.quote`. */
  quote: QuoteState;
}
