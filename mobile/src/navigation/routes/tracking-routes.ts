import { BookingPageScreen } from '@/screens/guest-booking/booking-page-screen';
import { GuestBookingScreen } from '@/screens/guest-booking/guest-booking-screen';
import { SharedJobScreen } from '@/screens/tracking/shared-job-screen';
import { TrackingBookingScreen } from '@/screens/tracking/tracking-booking-screen';
import { TrackingMessagesScreen } from '@/screens/tracking/tracking-messages-screen';
import { TrackingScreen } from '@/screens/tracking/tracking-screen';

export const trackingRoutes = {
  Tracking: { screen: TrackingScreen, linking: 't/:token' },
  TrackingMessages: { screen: TrackingMessagesScreen, linking: 't/:token/messages' },
  TrackingBooking: { screen: TrackingBookingScreen, linking: 't/:token/book' },
  SharedJob: { screen: SharedJobScreen, linking: 's/:token' },
  BookingPage: { screen: BookingPageScreen, linking: 'book/:locationId' },
  GuestBooking: { screen: GuestBookingScreen, linking: 'b/:token' },
};
