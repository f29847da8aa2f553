import type { UseFormSetValue } from 'react-hook-form';
import * as yup from 'yup';
import { longTextSchema } from '@/lib/field-schemas';

/** The `serviceId` of the "Something else" option. */
export const UNLISTED_SERVICE_ID = 'unlisted';

/** Returns undefined if `serviceId` is unselected or unlisted. */
export function getListedServiceId(serviceId: string): string | undefined {
  return serviceId === '' || serviceId === UNLISTED_SERVICE_ID ? undefined : serviceId;
}

export const startSchema = yup.string().required('Choose a time');

export const bookingSchema = yup.object({
  locationId: yup.string().required(),
  vehicleId: yup.string().required('Choose the vehicle to bring'),
  serviceId: yup.string().required('Choose a service, or “Something else”'),
  start: startSchema,
  note: longTextSchema.when('serviceId', {
    is: UNLISTED_SERVICE_ID,
    then: (schema) => schema.required('Tell the garage what you need'),
  }),
});

export type BookingValues = yup.InferType<typeof bookingSchema>;
export type BookingPrefill = Partial<Omit<BookingValues, 'start'>>;

/** Clears `locationId` and the values that depend on it. */
export function clearGarage(setValue: UseFormSetValue<BookingValues>): void {
  setValue('serviceId', '');
  setValue('start', '');
  setValue('locationId', '');
}
