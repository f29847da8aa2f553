import { Controller, Delete, Post } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import type { TrackingActor } from '../../jobs/job-access.js';
import {
  customerQuoteStateSchema,
  type QuoteState,
  quoteStateSchema,
} from '../../jobs/quotes/quote-state.schemas.js';
import { CurrentTrackingActor, TrackingRoute } from '../../jobs/tracking/tracking.decorators.js';
import { QuoteBookingsService } from './quote-bookings.service.js';
import {
  ownQuoteBookingSchema,
  type QuoteBookingInput,
  quoteBookingInputSchema,
  trackedQuoteBookingSchema,
} from './quotes.schemas.js';

@Controller()
export class QuoteBookingsController {
  constructor(private readonly quoteBookingsService: QuoteBookingsService) {}

  @Post('quotes/:id/booking')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(quoteStateSchema)
  bookQuote(
    @CurrentStaff() staff: Staff,
    @IdParam() quoteId: string,
    @JsonBody(quoteBookingInputSchema) input: QuoteBookingInput,
  ): Promise<QuoteState> {
    return this.quoteBookingsService.bookQuote(staff, quoteId, input);
  }

  @Post('me/quotes/:id/booking')
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(customerQuoteStateSchema)
  bookOwnQuote(
    @CurrentActor() owner: UserActor,
    @IdParam() quoteId: string,
    @JsonBody(ownQuoteBookingSchema) input: QuoteBookingInput,
  ): Promise<QuoteState> {
    return this.quoteBookingsService.bookQuote(owner, quoteId, input);
  }

  @Post('tracking/:token/booking')
  @TrackingRoute()
  @Idempotent()
  @ReturnsCreated(customerQuoteStateSchema)
  bookTrackedQuote(
    @CurrentTrackingActor() actor: TrackingActor,
    @JsonBody(trackedQuoteBookingSchema) input: QuoteBookingInput,
  ): Promise<QuoteState> {
    return this.quoteBookingsService.bookTrackedQuote(actor, input);
  }

  @Delete('tracking/:token/booking')
  @TrackingRoute()
  @ReturnsNoContent()
  cancelTrackedQuoteBooking(@CurrentTrackingActor() actor: TrackingActor): Promise<void> {
    return this.quoteBookingsService.cancelTrackedBooking(actor);
  }
}
