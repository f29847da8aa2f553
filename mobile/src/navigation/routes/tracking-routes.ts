import { TrackingScreen } from '@/screens/tracking/tracking-screen';

export const trackingRoutes = {
  Tracking: { screen: TrackingScreen, linking: 't/:token' },
};
