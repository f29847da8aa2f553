import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import {
  type OwnBooking,
  type OwnBookingInput,
  ownBookingInputSchema,
  type OwnBookingQuery,
  ownBookingQuerySchema,
  ownBookingSchema,
  type OwnBookingUpdate,
  ownBookingUpdateSchema,
  ownStatusInputSchema,
  type StatusInput,
} from './bookings.schemas.js';
import { OwnBookingsService } from './own-bookings.service.js';

@Controller('me/bookings')
export class OwnBookingsController {
  constructor(private readonly ownBookingsService: OwnBookingsService) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(ownBookingSchema))
  listOwnBookings(
    @CurrentUserId() userId: string,
    @Query({ schema: ownBookingQuerySchema }) query: OwnBookingQuery,
  ): Promise<Page<OwnBooking>> {
    return this.ownBookingsService.listBookings(userId, query);
  }

  @Post()
  @Audience('user')
  @ReturnsCreated(ownBookingSchema)
  requestBooking(
    @CurrentUserId() userId: string,
    @Body({ schema: ownBookingInputSchema }) input: OwnBookingInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.requestBooking(userId, input, idempotencyKey);
  }

  @Get(':id')
  @Audience('user')
  @Returns(ownBookingSchema)
  getOwnBooking(
    @CurrentUserId() userId: string,
    @IdParam() bookingId: string,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.getBooking(userId, bookingId);
  }

  @Patch(':id')
  @Audience('user')
  @Returns(ownBookingSchema)
  rescheduleOwnBooking(
    @CurrentUserId() userId: string,
    @IdParam() bookingId: string,
    @Body({ schema: ownBookingUpdateSchema }) update: OwnBookingUpdate,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.rescheduleBooking(userId, bookingId, update);
  }

  @Post(':id/status')
  @Audience('user')
  @Returns(ownBookingSchema)
  changeOwnBookingStatus(
    @CurrentUserId() userId: string,
    @IdParam() bookingId: string,
    @Body({ schema: ownStatusInputSchema }) input: StatusInput,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.changeStatus(userId, bookingId, input.status);
  }
}
