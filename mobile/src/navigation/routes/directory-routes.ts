import { GarageDetailScreen } from '@/screens/owner/garages/garage-detail-screen';

export const directoryRoutes = {
  GarageDetail: { screen: GarageDetailScreen, linking: 'garages/:locationId' },
};
