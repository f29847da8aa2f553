import * as Location from 'expo-location';
import { waitWithTimeout } from '@/lib/timeouts';
import type { LocationGateway } from './app-services';

/** expo-location has no timeout option, and a phone indoors may never get a position. */
const POSITION_TIMEOUT_MS = 15_000;

export const locationGateway: LocationGateway = {
  async isPermissionUndetermined() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status === Location.PermissionStatus.UNDETERMINED;
  },

  async requestPosition() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) {
      return null;
    }
    const { coords } = await waitWithTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
