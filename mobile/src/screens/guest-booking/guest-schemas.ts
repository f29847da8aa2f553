import * as yup from 'yup';
import { vehicleSchema } from '@/components/vehicles/vehicle-schema';
import { createPhoneSchema, shortTextSchema } from '@/lib/field-schemas';
import { bookingSchema } from '../owner/bookings/booking-schema';

export const visitSchema = bookingSchema.pick(['serviceId', 'start', 'note']);
export type VisitValues = yup.InferType<typeof visitSchema>;

const nameAndVehicleSchema = vehicleSchema
  .pick(['plate', 'year', 'make', 'model'])
  .shape({ name: shortTextSchema.required('Enter your name') });
export type GuestValues = yup.InferType<typeof nameAndVehicleSchema> & { phone: string };

export function createGuestSchema(countryCode: string): yup.ObjectSchema<GuestValues> {
  return nameAndVehicleSchema.shape({ phone: createPhoneSchema(countryCode) });
}
