import { getPlateKey, getVinKey } from '../customers/vehicles/vehicle-rules.js';
import type { ImportTarget } from '../service-history/garage-history/imported-services.schemas.js';

type VehicleLookup = (identifiers: { plate?: string; vin?: string }) => ImportTarget[];

/** Omits the vehicles with an empty key. */
function indexVehicles(
  vehicles: ImportTarget[],
  getKey: (vehicle: ImportTarget) => string,
): Map<string, ImportTarget[]> {
  const vehiclesByKey = new Map<string, ImportTarget[]>();
  for (const vehicle of vehicles) {
    const key = getKey(vehicle);
    if (key) {
      const group = vehiclesByKey.get(key) ?? [];
      group.push(vehicle);
      vehiclesByKey.set(key, group);
    }
  }
  return vehiclesByKey;
}

/**
 * The lookup matches by VIN, or else by plate among the `vehicles` without a conflicting VIN.
 * A transferred vehicle resolves to the row of its current owner.
 */
export function createVehicleLookup(vehicles: ImportTarget[]): VehicleLookup {
  const vehiclesByVin = indexVehicles(vehicles, ({ vin }) => getVinKey(vin));
  const vehiclesByPlate = indexVehicles(vehicles, ({ plateKey }) => plateKey);
  const successorsById = new Map(vehicles.map((vehicle) => [vehicle.previousVehicleId, vehicle]));

  function getCurrentRow(vehicle: ImportTarget): ImportTarget {
    const successor = successorsById.get(vehicle.id);
    return successor ? getCurrentRow(successor) : vehicle;
  }

  return ({ plate = '', vin }) => {
    const vinMatches = vehiclesByVin.get(getVinKey(vin)) ?? [];
    const plateMatches = vehiclesByPlate.get(getPlateKey(plate)) ?? [];
    const matches = [
      vinMatches.filter((vehicle) => plateMatches.includes(vehicle)),
      vinMatches,
      plateMatches.filter((vehicle) => !getVinKey(vin) || !getVinKey(vehicle.vin)),
    ].find((candidates) => candidates.length > 0);
    return [...new Set(matches?.map(getCurrentRow))];
  };
}
