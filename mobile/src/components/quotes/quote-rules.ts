import type { CustomerQuoteState } from '@/api/schema.generated';

/** False for a lost or expired quote, whose estimate cannot be sent or approved. True for a job. */
export function isAcceptable(quote: CustomerQuoteState | null | undefined): boolean {
  return !quote || (quote.status !== 'lost' && !quote.isExpired);
}
