import {
  findStrictMatch,
  hasVinConflict,
  isPlateMatch,
  type VehicleIdentity,
} from '../../customers/linking/vehicle-matching-rules.js';

type MergeCandidate = VehicleIdentity & { isArchived: boolean };

export type VehiclePair = Record<'vehicle' | 'duplicate', MergeCandidate>;

/** The plate of an archived row may have moved to another vehicle, so it needs a strict match. */
export function findSameVehicle<Candidate extends MergeCandidate>(
  vehicle: MergeCandidate,
  candidates: Candidate[],
): Candidate | undefined {
  const activeCandidates = vehicle.isArchived ? [] : candidates.filter((row) => !row.isArchived);
  return (
    findStrictMatch(vehicle, [...activeCandidates, ...candidates]) ??
    activeCandidates.find((candidate) => isPlateMatch(vehicle, candidate))
  );
}

export function pairVehicles(
  vehicles: MergeCandidate[],
  duplicates: MergeCandidate[],
): VehiclePair[] {
  const pairs: VehiclePair[] = [];
  for (const duplicate of duplicates) {
    const vehicle = findSameVehicle(duplicate, vehicles);
    // A `vehicle` without a VIN takes that of its first `duplicate`.
    const hasOtherVin = pairs.some(
      (pair) => pair.vehicle === vehicle && hasVinConflict(pair.duplicate, duplicate),
    );
    if (vehicle && !hasOtherVin) {
      pairs.push({ vehicle, duplicate });
    }
  }
  return pairs;
}
