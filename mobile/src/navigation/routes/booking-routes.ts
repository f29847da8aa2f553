import { NewBookingScreen } from '@/screens/owner/bookings/new-booking-screen';
import { OwnerBookingScreen } from '@/screens/owner/bookings/owner-booking-screen';
import { RescheduleBookingScreen } from '@/screens/owner/bookings/reschedule-booking-screen';

export const bookingRoutes = {
  NewBooking: { screen: NewBookingScreen, linking: 'bookings/new' },
  OwnerBooking: { screen: OwnerBookingScreen, linking: 'bookings/:bookingId' },
  RescheduleOwnerBooking: {
    screen: RescheduleBookingScreen,
    linking: 'bookings/:bookingId/reschedule',
  },
};
