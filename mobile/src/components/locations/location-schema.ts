import * as yup from 'yup';
import type { LocalitySuggestion } from '@/api/schema.generated';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';
import { localizeSpelling } from '@/lib/spelling';
import { hasOverlappingPeriods } from './opening-hours-rules';

const openingPeriodSchema = yup.object({
  weekday: yup.number().required(),
  opensAt: yup.string().defined(),
  closesAt: yup.string().defined(),
});

/** Optional, but required once the field `otherName` has a value. */
function createCoordinateSchema(maxDegrees: number, otherName: string): yup.NumberSchema {
  return createNumberSchema({ min: -maxDegrees, max: maxDegrees, decimalCount: 15 }).test(
    'pair',
    'Enter both coordinates',
    (value, { parent }) => value !== undefined || parent[otherName] === undefined,
  );
}

export const locationSchema = yup.object({
  address: shortTextSchema.required('Enter the street address'),
  town: shortTextSchema.required(localizeSpelling('Enter the town')),
  locality: yup.mixed<LocalitySuggestion>(),
  postcode: shortTextSchema.max(20, 'Use at most 20 characters'),
  countryCode: yup.string().required(),
  phone: shortTextSchema,
  lat: createCoordinateSchema(90, 'lng'),
  lng: createCoordinateSchema(180, 'lat'),
  slotMinutes: createNumberSchema({ min: 5, max: 480 }).required('Enter the slot length'),
  bays: createNumberSchema({ min: 1, max: 100 }).required('Enter the number of bays'),
  hours: yup
    .array(openingPeriodSchema)
    .required()
    .min(1, 'Open on at least one day')
    .test('order', 'Each day must close after it opens', (periods) =>
      periods.every(({ opensAt, closesAt }) => opensAt !== '' && opensAt < closesAt),
    )
    .test(
      'breaks',
      'Each break must end after it starts',
      (periods) => !hasOverlappingPeriods(periods),
    ),
});
export type LocationValues = yup.InferType<typeof locationSchema>;

type TownValues = Pick<LocationValues, 'town' | 'countryCode' | 'locality'>;

/** Returns the selected suggestion, unless `town` or `countryCode` has changed since. */
export function findSelectedLocality({
  town,
  countryCode,
  locality,
}: TownValues): LocalitySuggestion | undefined {
  return locality?.addressTown === town && locality.countryCode === countryCode
    ? locality
    : undefined;
}

/** Replaces `locality` with the API's `localityId`. */
export function createLocationInput<Values extends TownValues>(
  values: Values,
): Omit<Values, 'locality'> & { localityId?: number } {
  return { ...values, locality: undefined, localityId: findSelectedLocality(values)?.id };
}
