import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Takes the address, because a location's coordinates may be only those of its postcode or town. */
export async function openDirections(address: string): Promise<void> {
  const destination = encodeURIComponent(address);
  await openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}
