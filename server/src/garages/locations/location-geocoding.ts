import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';
import { calculateDistanceKm, getNearestTown } from '../../common/geocoding/distance-rules.js';
import { findPostcode } from '../../common/geocoding/localities.repository.js';
import { listNamedTowns, type LocalityMatch } from '../../common/geocoding/locality-search.js';
import type { Position } from '../../common/geocoding/locality.js';
import { findPostTownName } from '../../common/geocoding/post-towns.js';
import { isSameTown } from '../../common/geocoding/town-rules.js';
import type { LocationInput } from './locations.schemas.js';

/** A postcode farther than this from the selected town is mistyped, outdated or a large rural area. */
const MAX_POSTCODE_DISTANCE_KM = 50;

/** The distance from its post town that a large UK postcode area, such as BT, covers. */
const POSTCODE_AREA_RADIUS_KM = 150;

/** A town is the default for its name above this multiple of each other town's population. */
const DOMINANT_POPULATION_RATIO = 5;

async function findPostTown(
  client: DatabaseClient,
  { town, postcode, countryCode }: LocationInput,
): Promise<LocalityMatch | undefined> {
  const name = countryCode === 'GB' && findPostTownName([postcode, town].join(' '));
  const [postTown] = name ? await listNamedTowns(client, name, countryCode) : [];
  return postTown;
}

async function resolveTown(
  client: DatabaseClient,
  input: LocationInput,
  savedPosition?: Position,
): Promise<LocalityMatch> {
  const { town, countryCode, localityId } = input;
  const namedTowns = await listNamedTowns(client, town, countryCode);
  const towns = namedTowns.filter(({ id }) => localityId === undefined || id === localityId);
  const [firstTown] = towns;
  if (!firstTown) {
    const message =
      localityId === undefined
        ? `"${town}" is not a known town in ${countryCode}; send lat and lng`
        : `"${town}" in ${countryCode} is not a name of localityId ${localityId}`;
    throw new FieldError('UNKNOWN_TOWN', 'town', message);
  }
  // A smaller town does not compete by a former name: Willard, Ohio, was once Chicago.
  const competingTowns = towns.filter(
    (match) => match.addressTown === match.town && !isSameTown(firstTown, match),
  );
  if (competingTowns.length === 0) {
    return firstTown;
  }
  if (savedPosition) {
    return getNearestTown(towns, savedPosition);
  }
  const postTown = await findPostTown(client, input);
  if (postTown) {
    const nearestTown = getNearestTown(towns, postTown);
    const isInArea = calculateDistanceKm(postTown, nearestTown) <= POSTCODE_AREA_RADIUS_KM;
    return isInArea ? nearestTown : postTown;
  }
  const competingPopulation = Math.max(...competingTowns.map(({ population }) => population));
  if (firstTown.population > competingPopulation * DOMINANT_POPULATION_RATIO) {
    return firstTown;
  }
  const message = `"${town}" matches ${towns.length} towns in ${countryCode}; send a localityId from GET /geocoding`;
  throw new FieldError('AMBIGUOUS_TOWN', 'town', message);
}

/** `savedPosition` is the stored position of a location whose locality is unchanged. */
export async function geocodeLocation(
  client: DatabaseClient,
  input: LocationInput,
  savedPosition?: Position,
): Promise<Position> {
  const { lat, lng, postcode, countryCode, localityId } = input;
  const selectedTown = localityId === undefined ? undefined : await resolveTown(client, input);
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng, region: (selectedTown ?? savedPosition)?.region ?? null };
  }
  if (lat !== undefined || lng !== undefined) {
    const fieldName = lat === undefined ? 'lat' : 'lng';
    const message = `Expected both coordinates, received lat ${lat} and lng ${lng}`;
    throw new FieldError('VALIDATION_FAILED', fieldName, message);
  }
  const postcodePosition = await findPostcode(client, postcode ?? '', countryCode);
  if (!selectedTown) {
    return postcodePosition ?? resolveTown(client, input, savedPosition);
  }
  return postcodePosition &&
    calculateDistanceKm(selectedTown, postcodePosition) <= MAX_POSTCODE_DISTANCE_KM
    ? { ...postcodePosition, region: selectedTown.region }
    : selectedTown;
}
