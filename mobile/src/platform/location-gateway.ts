import * as Location from 'expo-location';
import type { LocationGateway } from './app-services';

const POSITION_TIMEOUT_MS = 15_000;

/** expo-location has no timeout option, and a phone indoors may never get a position. */
function readPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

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
    const { coords } = await readPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
