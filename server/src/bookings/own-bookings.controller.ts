import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { Idempotent } from '../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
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
  @Idempotent()
  @ReturnsCreated(ownBookingSchema)
  requestBooking(
    @CurrentActor() actor: UserActor,
    @JsonBody(ownBookingInputSchema) input: OwnBookingInput,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.requestBooking(actor, input);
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
    @JsonBody(ownBookingUpdateSchema) update: OwnBookingUpdate,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.rescheduleBooking(userId, bookingId, update);
  }

  @Post(':id/status')
  @Audience('user')
  @Returns(ownBookingSchema)
  changeOwnBookingStatus(
    @CurrentUserId() userId: string,
    @IdParam() bookingId: string,
    @JsonBody(ownStatusInputSchema) input: StatusInput,
  ): Promise<OwnBooking> {
    return this.ownBookingsService.changeStatus(userId, bookingId, input.status);
  }
}
