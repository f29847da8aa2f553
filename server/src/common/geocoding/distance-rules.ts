import type { Coordinates } from './locality.js';

const KM_PER_DEGREE = 111.2;

/** An equirectangular approximation, which is accurate over the distances within a region. */
export function calculateDistanceKm(origin: Coordinates, { lat, lng }: Coordinates): number {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(lat - origin.lat, (lng - origin.lng) * longitudeScale);
}

/** `towns` must not be empty. */
export function getNearestTown<Town extends Coordinates>(towns: Town[], origin: Coordinates): Town {
  return towns.reduce((nearest, town) =>
    calculateDistanceKm(origin, town) < calculateDistanceKm(origin, nearest) ? town : nearest,
  );
}
