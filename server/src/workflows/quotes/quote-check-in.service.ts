import { Injectable } from '@nestjs/common';
import { findBooking } from '../../bookings/bookings.repository.js';
import type { Staff } from '../../common/access/session.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { insertJobNote } from '../../job-content/activity/job-notes.repository.js';
import {
  insertQuoteAnswers,
  retractPendingEstimate,
} from '../../jobs/estimates/estimates.repository.js';
import type { CheckedInJob, NewJob } from '../../jobs/jobs.repository.js';
import { rejectLostQuote } from '../../jobs/quotes/quote-guards.js';
import type { JobInput } from '../jobs/job-creation.schemas.js';
import { lockQuote, type QuoteRow } from './quote-access.js';
import { QuoteBookingsService } from './quote-bookings.service.js';
import { convertQuoteToJob } from './quotes.repository.js';

/** The steps that differ when a new job is the check-in of a quote. */
@Injectable()
export class QuoteCheckInService {
  constructor(
    private readonly clock: Clock,
    private readonly quoteBookingsService: QuoteBookingsService,
  ) {}

  /**
   * Locks the quote of `input.quoteId` or `input.bookingId`, if any, and returns the job's `bookingId`.
   * That defaults to the quote's confirmed booking. A request or a booking for a later day is cancelled
   * without a notification.
   */
  async claimQuote(
    client: DatabaseClient,
    staff: Staff,
    input: JobInput,
  ): Promise<{ quote?: QuoteRow; bookingId?: string }> {
    const namedBooking = input.bookingId
      ? await findBooking(client, [input.locationId], input.bookingId)
      : undefined;
    const quoteId = namedBooking?.quoteId ?? input.quoteId;
    if (!quoteId) {
      return { bookingId: input.bookingId };
    }
    const { quote, location } = await lockQuote(client, staff, quoteId);
    rejectLostQuote(quoteId, quote);
    const expected = { ...quote, quoteId };
    const received = { quoteId, ...input };
    for (const name of ['quoteId', 'locationId', 'customerId'] as const) {
      if (received[name] !== expected[name]) {
        const message = `Expected ${expected[name]} for quote ${quote.number}, received ${received[name]}`;
        throw new FieldError('VALIDATION_FAILED', name, message);
      }
    }
    const bookingId = input.bookingId ?? this.findDueBookingId(quote, location);
    if (quote.booking?.id !== bookingId) {
      await this.quoteBookingsService.cancelBooking(client, quote, null);
    }
    return { quote, bookingId };
  }

  /** Withdraws the unanswered estimate of an expired quote, which a job could otherwise approve. */
  async convertQuote(
    client: DatabaseClient,
    staff: Staff,
    quote: QuoteRow,
    newJob: NewJob,
  ): Promise<CheckedInJob> {
    const now = this.clock.getCurrentTime();
    const job = await convertQuoteToJob(client, quote.id, newJob, now);
    await insertQuoteAnswers(client, job.id);
    if (quote.isExpired) {
      await retractPendingEstimate(client, job.id, 'withdrawn');
    }
    const note = { text: `Checked in from quote ${quote.number}.`, byName: staff.name };
    await insertJobNote(client, job.id, note, now);
    return job;
  }

  private findDueBookingId({ booking }: QuoteRow, { timeZone }: Location): string | undefined {
    const currentDate = getCalendarDate(this.clock.getCurrentTime(), timeZone);
    const isDue =
      booking?.status === 'confirmed' && getCalendarDate(booking.start, timeZone) <= currentDate;
    return isDue || booking?.status === 'checked_in' ? booking.id : undefined;
  }
}
