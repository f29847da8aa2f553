import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { Idempotent } from '../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import {
  type Booking,
  type BookingDetail,
  bookingDetailSchema,
  type BookingInput,
  bookingInputSchema,
  type BookingQuery,
  bookingQuerySchema,
  bookingSchema,
  type BookingUpdate,
  bookingUpdateSchema,
  type StatusInput,
  statusInputSchema,
} from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';

@Controller('bookings')
export class BookingsController {
  constructor(private readonly bookingsService: BookingsService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(bookingSchema))
  listBookings(
    @CurrentStaff() staff: Staff,
    @Query({ schema: bookingQuerySchema }) query: BookingQuery,
  ): Promise<Page<Booking>> {
    return this.bookingsService.listBookings(staff, query);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(bookingSchema)
  createBooking(
    @CurrentStaff() staff: Staff,
    @JsonBody(bookingInputSchema) input: BookingInput,
  ): Promise<Booking> {
    return this.bookingsService.createBooking(staff, input);
  }

  @Get(':id')
  @Audience('staff')
  @Returns(bookingDetailSchema)
  getBooking(@CurrentStaff() staff: Staff, @IdParam() bookingId: string): Promise<BookingDetail> {
    return this.bookingsService.getBooking(staff, bookingId);
  }

  @Patch(':id')
  @Audience('staff')
  @Returns(bookingSchema)
  rescheduleBooking(
    @CurrentStaff() staff: Staff,
    @IdParam() bookingId: string,
    @JsonBody(bookingUpdateSchema) update: BookingUpdate,
  ): Promise<Booking> {
    return this.bookingsService.rescheduleBooking(staff, bookingId, update);
  }

  @Post(':id/status')
  @Audience('staff')
  @Returns(bookingSchema)
  changeBookingStatus(
    @CurrentStaff() staff: Staff,
    @IdParam() bookingId: string,
    @JsonBody(statusInputSchema) input: StatusInput,
  ): Promise<Booking> {
    return this.bookingsService.changeStatus(staff, bookingId, input.status, input);
  }
}
