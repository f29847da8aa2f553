import { SharedJobScreen } from '@/screens/tracking/shared-job-screen';
import { TrackingScreen } from '@/screens/tracking/tracking-screen';

export const trackingRoutes = {
  Tracking: { screen: TrackingScreen, linking: 't/:token' },
  SharedJob: { screen: SharedJobScreen, linking: 's/:token' },
};
