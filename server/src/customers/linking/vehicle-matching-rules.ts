import { normalizeSearchText } from '../../common/search-text.js';
import { getPlateKey, getVinKey } from '../vehicles/vehicle-rules.js';

export interface VehicleIdentity {
  id: string;
  plate: string;
  make: string;
  year: number;
  vin: string | null;
}

export interface LinkCandidate extends VehicleIdentity {
  /** The linking garage archived the vehicle, so its plate may belong to another one. */
  isArchivedByGarage: boolean;
}

type LinkDecision = { action: 'link'; ownerVehicleId: string } | { action: 'create' | 'skip' };

function hasSameVin(first: VehicleIdentity, second: VehicleIdentity): boolean {
  return getVinKey(first.vin) !== '' && getVinKey(first.vin) === getVinKey(second.vin);
}

export function hasVinConflict(first: VehicleIdentity, second: VehicleIdentity): boolean {
  return getVinKey(first.vin) !== '' && getVinKey(second.vin) !== '' && !hasSameVin(first, second);
}

function hasSamePlate(first: VehicleIdentity, second: VehicleIdentity): boolean {
  return getPlateKey(first.plate) === getPlateKey(second.plate);
}

export function isPlateMatch(first: VehicleIdentity, second: VehicleIdentity): boolean {
  return hasSamePlate(first, second) && !hasVinConflict(first, second);
}

/** Matches by VIN, or else by plate, make and year. */
export function findStrictMatch<Candidate extends VehicleIdentity>(
  vehicle: VehicleIdentity,
  candidates: Candidate[],
): Candidate | undefined {
  return (
    candidates.find((candidate) => hasSameVin(vehicle, candidate)) ??
    candidates.find(
      (candidate) =>
        isPlateMatch(vehicle, candidate) &&
        candidate.year === vehicle.year &&
        normalizeSearchText(candidate.make) === normalizeSearchText(vehicle.make),
    )
  );
}

/** Decides the first link of a garage's `vehicle`. `tombstones` are the owner's deleted vehicles. */
export function decideLink(
  vehicle: LinkCandidate,
  ownerVehicles: LinkCandidate[],
  tombstones: VehicleIdentity[],
): LinkDecision {
  const isDeleted =
    tombstones.some(({ id }) => id === vehicle.id) ||
    findStrictMatch(vehicle, tombstones) !== undefined;
  const plateCandidates =
    isDeleted || vehicle.isArchivedByGarage
      ? []
      : ownerVehicles.filter((candidate) => !candidate.isArchivedByGarage);
  const match =
    findStrictMatch(vehicle, ownerVehicles) ??
    plateCandidates.find((candidate) => isPlateMatch(vehicle, candidate));
  if (match) {
    return { action: 'link', ownerVehicleId: match.id };
  }
  return { action: isDeleted ? 'skip' : 'create' };
}

/** Returns the row of `otherVehicles` to which a garage's correction moves the link, if any. */
export function findRelinkTarget<Candidate extends VehicleIdentity>(
  { previous, current }: Record<'previous' | 'current', VehicleIdentity>,
  linkedVehicle: VehicleIdentity & { isCreatedByLink: boolean },
  otherVehicles: Candidate[],
): Candidate | undefined {
  // The VIN of a row that linking created can be a copy of the garage's, which confirms nothing.
  if (!linkedVehicle.isCreatedByLink && hasSameVin(current, linkedVehicle)) {
    return undefined;
  }
  const vinCandidates = hasSameVin(previous, current) ? [] : otherVehicles;
  const plateCandidates = otherVehicles.filter((candidate) => !isPlateMatch(previous, candidate));
  return (
    vinCandidates.find((candidate) => hasSameVin(current, candidate)) ??
    plateCandidates.find((candidate) => isPlateMatch(current, candidate))
  );
}
