import { z } from 'zod';
import { sixDigitCodeSchema } from '../../common/one-time-codes.js';
import { createTextSchema, idSchema, nameSchema, phoneInputSchema } from '../../common/schemas.js';
import { vehicleInputSchema } from '../../customers/vehicles/vehicles.schemas.js';
import { ownBookingInputSchema, ownBookingSchema } from '../bookings.schemas.js';

export const guestTokenSchema = createTextSchema(100);

export const bookingCodeInputSchema = z
  .object({ locationId: idSchema, phone: phoneInputSchema })
  .meta({ id: 'BookingCodeInput' });
export type BookingCodeInput = z.output<typeof bookingCodeInputSchema>;

export const guestBookingInputSchema = ownBookingInputSchema
  .pick({ locationId: true, start: true, serviceId: true, note: true })
  .extend({
    name: nameSchema,
    phone: phoneInputSchema,
    vehicle: vehicleInputSchema.pick({ plate: true, make: true, model: true, year: true }),
    code: sixDigitCodeSchema.describe('The SMS code for this phone and locationId'),
  })
  .meta({ id: 'GuestBookingInput' });
export type GuestBookingInput = z.output<typeof guestBookingInputSchema>;

export const guestBookingLinkSchema = z
  .object({ token: z.string().describe('The secret of the link in the SMS') })
  .meta({ id: 'GuestBookingLink' });
export type GuestBookingLink = z.output<typeof guestBookingLinkSchema>;

/** An allowlist, so that a field added for owners does not reach the public link. */
export const guestBookingSchema = ownBookingSchema
  .pick({
    status: true,
    start: true,
    end: true,
    timeZone: true,
    garageName: true,
    locationId: true,
    locationName: true,
    locationAddress: true,
    locationPhone: true,
    isLocationBookable: true,
    serviceName: true,
    note: true,
    vehicle: true,
  })
  .extend({ name: z.string() })
  .meta({
    id: 'GuestBooking',
    description: 'name and vehicle are always as the guest entered them',
  });
export type GuestBooking = z.output<typeof guestBookingSchema>;
