import { getPlateKey } from '../vehicles/vehicle-rules.js';

const SHARED_FIELDS = ['plate', 'make', 'model', 'year', 'vin', 'bodyType', 'paintColor'] as const;

type SharedField = (typeof SHARED_FIELDS)[number];
type SharedValues = Record<SharedField, unknown> & { plate: string };

export function listChangedFields(previous: SharedValues, current: SharedValues): SharedField[] {
  return SHARED_FIELDS.filter((field) => previous[field] !== current[field]);
}

/** Copies each changed field to `ownerVehicle`, if it still holds the value of `previous`. */
export function applyCorrection<OwnerVehicle extends SharedValues>(
  ownerVehicle: OwnerVehicle,
  { previous, current }: Record<'previous' | 'current', SharedValues>,
): OwnerVehicle {
  const fields = listChangedFields(previous, current).filter((field) =>
    field === 'plate'
      ? getPlateKey(ownerVehicle.plate) === getPlateKey(previous.plate)
      : ownerVehicle[field] === previous[field],
  );
  return { ...ownerVehicle, ...Object.fromEntries(fields.map((field) => [field, current[field]])) };
}
