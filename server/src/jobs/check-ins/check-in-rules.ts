import type { VehicleCondition } from './check-ins.schemas.js';

export function isSameCondition(first: VehicleCondition, second: VehicleCondition): boolean {
  return (
    first.fuelLevel === second.fuelLevel &&
    first.damageNote === second.damageNote &&
    first.photoIds.join() === second.photoIds.join()
  );
}
