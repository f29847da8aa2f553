import * as yup from 'yup';
import type { Location } from '@/api/schema.generated';
import { listUpcomingClosureDates } from '@/components/locations/closure-periods';
import { locationSchema } from '@/components/locations/location-schema';
import { shortTextSchema } from '@/lib/field-schemas';
import { formatPhone } from '@/lib/phone';
import { taxSchema } from './tax-sheet';

export const locationFormSchema = locationSchema.shape({
  name: shortTextSchema.required('Enter a name for this location'),
  timeZone: yup.string().defined(),
  closureDates: yup.array(yup.string().required()).required(),
  taxes: yup.array(taxSchema).nullable().defined(),
});
export type LocationFormValues = yup.InferType<typeof locationFormSchema>;

/** Omits the coordinates, so that the server geocodes a changed address unless new ones are typed. */
export function createLocationValues(location: Location, now: Date): LocationFormValues {
  const { name, address, town, countryCode, timeZone, slotMinutes, bays } = location;
  return {
    name,
    address,
    town,
    countryCode,
    timeZone,
    slotMinutes,
    bays,
    taxes: location.taxes,
    postcode: location.postcode ?? '',
    phone: formatPhone(location.phone ?? '', countryCode),
    hours: [...location.hours].sort((first, second) => first.opensAt.localeCompare(second.opensAt)),
    closureDates: listUpcomingClosureDates(location, now),
  };
}
