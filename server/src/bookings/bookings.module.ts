import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { GaragesModule } from '../garages/garages.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { BookingCalendarsController } from './booking-calendars.controller.js';
import { BookingCancellationService } from './booking-cancellation.service.js';
import { BookingNotifier } from './booking-notifier.service.js';
import { BookingStatusService } from './booking-status.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsService } from './bookings.service.js';
import { BookingCodesService } from './guests/booking-codes.service.js';
import { GuestBookingsController } from './guests/guest-bookings.controller.js';
import { GuestBookingsService } from './guests/guest-bookings.service.js';
import { GuestMatchService } from './guests/guest-match.service.js';
import { DayLoadsController } from './loads/day-loads.controller.js';
import { DayLoadsService } from './loads/day-loads.service.js';
import { OwnBookingsController } from './own-bookings.controller.js';
import { OwnBookingsService } from './own-bookings.service.js';
import { ScheduleChangesController } from './schedule-changes/schedule-changes.controller.js';
import { ScheduleChangesService } from './schedule-changes/schedule-changes.service.js';
import { SlotsController } from './slots/slots.controller.js';
import { SlotsService } from './slots/slots.service.js';

@Module({
  imports: [CustomersModule, GaragesModule, NotificationsModule],
  controllers: [
    BookingCalendarsController,
    BookingsController,
    DayLoadsController,
    GuestBookingsController,
    OwnBookingsController,
    ScheduleChangesController,
    SlotsController,
  ],
  providers: [
    BookingCancellationService,
    BookingCodesService,
    BookingNotifier,
    BookingStatusService,
    BookingsService,
    DayLoadsService,
    GuestBookingsService,
    GuestMatchService,
    OwnBookingsService,
    ScheduleChangesService,
    SlotsService,
  ],
  exports: [BookingCancellationService, BookingNotifier, BookingStatusService, SlotsService],
})
export class BookingsModule {}
