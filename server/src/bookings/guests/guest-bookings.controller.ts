import { Controller, Get, Ip, Param, Post, type StreamableFile } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { Returns, ReturnsCreated, ReturnsFile, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { CALENDAR_MEDIA_TYPE, createCalendarResponse } from '../calendar-file.js';
import { BookingCodesService } from './booking-codes.service.js';
import {
  type BookingCodeInput,
  bookingCodeInputSchema,
  type GuestBooking,
  type GuestBookingInput,
  guestBookingInputSchema,
  type GuestBookingLink,
  guestBookingLinkSchema,
  guestBookingSchema,
  guestTokenSchema,
} from './guest-bookings.schemas.js';
import { GuestBookingsService } from './guest-bookings.service.js';

@Controller('guest-bookings')
export class GuestBookingsController {
  constructor(
    private readonly bookingCodesService: BookingCodesService,
    private readonly guestBookingsService: GuestBookingsService,
  ) {}

  @Post('code')
  @Audience('public')
  @ReturnsNoContent()
  requestBookingCode(
    @JsonBody(bookingCodeInputSchema) input: BookingCodeInput,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.bookingCodesService.requestCode(input, clientAddress);
  }

  @Post()
  @Audience('public')
  @Idempotent()
  @ReturnsCreated(guestBookingLinkSchema)
  requestGuestBooking(
    @CurrentActor() actor: Actor,
    @JsonBody(guestBookingInputSchema) input: GuestBookingInput,
    @Ip() clientAddress: string,
  ): Promise<GuestBookingLink> {
    return this.guestBookingsService.requestBooking(actor, input, clientAddress);
  }

  @Get(':token')
  @Audience('public')
  @Returns(guestBookingSchema)
  getGuestBooking(
    @Param('token', { schema: guestTokenSchema }) token: string,
  ): Promise<GuestBooking> {
    return this.guestBookingsService.getBooking(token);
  }

  @Get(':token/calendar')
  @Audience('public')
  @ReturnsFile(CALENDAR_MEDIA_TYPE)
  async getGuestCalendarFile(
    @Param('token', { schema: guestTokenSchema }) token: string,
  ): Promise<StreamableFile> {
    return createCalendarResponse(await this.guestBookingsService.getBooking(token));
  }

  @Post(':token/cancellation')
  @Audience('public')
  @ReturnsNoContent()
  cancelGuestBooking(@Param('token', { schema: guestTokenSchema }) token: string): Promise<void> {
    return this.guestBookingsService.cancelBooking(token);
  }
}
