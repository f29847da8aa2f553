import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { BookingNotifier } from './booking-notifier.service.js';
import { BookingStatusService } from './booking-status.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsService } from './bookings.service.js';
import { OwnBookingsController } from './own-bookings.controller.js';
import { OwnBookingsService } from './own-bookings.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsService } from './slots.service.js';

@Module({
  imports: [CustomersModule, NotificationsModule],
  controllers: [BookingsController, OwnBookingsController, SlotsController],
  providers: [
    BookingNotifier,
    BookingStatusService,
    BookingsService,
    OwnBookingsService,
    SlotsService,
  ],
  exports: [BookingStatusService],
})
export class BookingsModule {}
