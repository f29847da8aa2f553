import { SharedJobScreen } from '@/screens/tracking/shared-job-screen';
import { TrackingBookingScreen } from '@/screens/tracking/tracking-booking-screen';
import { TrackingMessagesScreen } from '@/screens/tracking/tracking-messages-screen';
import { TrackingScreen } from '@/screens/tracking/tracking-screen';

export const trackingRoutes = {
  Tracking: { screen: TrackingScreen, linking: 't/:token' },
  TrackingMessages: { screen: TrackingMessagesScreen, linking: 't/:token/messages' },
  TrackingBooking: { screen: TrackingBookingScreen, linking: 't/:token/book' },
  SharedJob: { screen: SharedJobScreen, linking: 's/:token' },
};
