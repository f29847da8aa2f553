import { requireLockedSchedule } from '../../bookings/schedule.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import { lockCustomer } from '../../customers/customers.repository.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { type JobActor, lockJob, requireJob } from '../../jobs/job-access.js';
import { getJob, type JobRow } from '../../jobs/jobs.repository.js';
import { requireQuoteState } from '../../jobs/quotes/quote-guards.js';
import type { QuoteState } from '../../jobs/quotes/quote-state.schemas.js';

export type QuoteRow = JobRow & QuoteState;

/** Locks the location, the customer and the row of `quoteId`, within the scope of `actor`. */
export async function lockQuote(
  client: DatabaseClient,
  actor: JobActor,
  quoteId: string,
): Promise<{ quote: QuoteRow; location: Location }> {
  const options = { resourceName: 'quote', lookup: { quoteId } };
  const { garageId, locationId } = await requireJob(client, actor, quoteId, options);
  const location = await requireLockedSchedule(client, locationId);
  // A previous holder of the location's lock may have changed `customerId`.
  await lockCustomer(client, garageId, (await getJob(client, quoteId)).customerId);
  const job = await lockJob(client, actor, quoteId, options);
  return { quote: { ...job, ...(await requireQuoteState(client, quoteId)) }, location };
}

export function rejectBookedQuote({ id, booking }: QuoteRow): void {
  if (booking) {
    throw new ApiError('QUOTE_BOOKED', `quoteId ${id} has bookingId ${booking.id}`);
  }
}
