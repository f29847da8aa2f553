import type { Region } from 'react-native-maps';
import type { Coordinates } from '@/platform/app-services';

const FRAMED_POSITION_COUNT = 8;
const MIN_SPAN_DEGREES = 0.04;
const MAX_SPAN_DEGREES = 2;
/** Twice the distance from the centre, plus a margin. */
const SPAN_PER_DISTANCE = 2.5;

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Centres on `center`, and frames those of the first `positions` that are near it. */
export function calculateRegion(center: Coordinates, positions: Coordinates[]): Region {
  const spans = positions
    .slice(0, FRAMED_POSITION_COUNT)
    .map(({ lat, lng }) => SPAN_PER_DISTANCE * Math.hypot(lat - center.lat, lng - center.lng))
    .filter((span) => span <= MAX_SPAN_DEGREES);
  const span = Math.max(MIN_SPAN_DEGREES, ...spans);
  return { latitude: center.lat, longitude: center.lng, latitudeDelta: span, longitudeDelta: span };
}
