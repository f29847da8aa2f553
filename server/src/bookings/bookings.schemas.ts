import { z } from 'zod';
import { calendarDateSchema } from '../common/calendar.js';
import { createPageQuerySchema } from '../common/pagination.js';
import {
  allowBlank,
  idSchema,
  instantInputSchema,
  instantSchema,
  noteSchema,
} from '../common/schemas.js';
import { vehicleSelectionSchema } from '../customers/customers.schemas.js';
import { vehicleSummarySchema } from '../customers/vehicles/vehicles.schemas.js';
import { unreachableReasonSchema } from '../notifications/notifications.schemas.js';
import { isLocationBookableSchema } from '../garages/locations/locations.schemas.js';
import { BOOKING_STATUSES } from './booking-rules.js';

const statusSchema = z.enum(BOOKING_STATUSES).meta({ id: 'BookingStatus' });

const utcInstantSchema = instantInputSchema.transform((instant) => new Date(instant).toISOString());

const shouldOverbookSchema = z.boolean().optional().describe('Books although no bay is free');

const guestMatchSchema = vehicleSelectionSchema.omit({ locationId: true }).meta({
  id: 'GuestMatch',
  description: 'Required to confirm or move a request whose customerId is null, otherwise ignored',
});
export type GuestMatch = z.output<typeof guestMatchSchema>;

export const ownBookingUpdateSchema = z.object({ start: utcInstantSchema });
export type OwnBookingUpdate = z.output<typeof ownBookingUpdateSchema>;

export const bookingUpdateSchema = z
  .object({
    start: utcInstantSchema,
    end: utcInstantSchema.describe('By default the duration is kept'),
    shouldOverbook: shouldOverbookSchema,
    match: guestMatchSchema,
  })
  .partial()
  .meta({ id: 'BookingUpdate' });
export type BookingUpdate = z.output<typeof bookingUpdateSchema>;

const requestFieldsSchema = ownBookingUpdateSchema.extend({
  serviceId: idSchema.nullable().optional(),
  note: allowBlank(noteSchema).describe('Both parties see it'),
});

export const ownBookingInputSchema = requestFieldsSchema
  .extend({ locationId: idSchema, vehicleId: idSchema })
  .meta({ id: 'OwnBookingInput' });
export type OwnBookingInput = z.output<typeof ownBookingInputSchema>;

export const bookingInputSchema = requestFieldsSchema
  .extend({
    ...vehicleSelectionSchema.shape,
    end: utcInstantSchema
      .optional()
      .describe('By default the booking lasts as long as its service'),
    shouldOverbook: shouldOverbookSchema,
  })
  .meta({ id: 'BookingInput' });
export type BookingInput = z.output<typeof bookingInputSchema>;

export const statusInputSchema = z.object({
  status: statusSchema,
  expectedStart: utcInstantSchema
    .optional()
    .describe('The change answers 409 if the booking has another start'),
  shouldOverbook: shouldOverbookSchema,
  shouldIgnoreHours: z
    .boolean()
    .optional()
    .describe('Confirms a request although the location is closed at its time'),
  match: guestMatchSchema.optional(),
});
export type StatusInput = z.output<typeof statusInputSchema>;
export type StatusOptions = Omit<StatusInput, 'status'>;

export const ownStatusInputSchema = z.object({ status: z.enum(['cancelled']) });

const pageQuerySchema = createPageQuerySchema(
  z.object({ start: instantInputSchema, id: idSchema }),
);

export const bookingQuerySchema = pageQuerySchema.extend({
  locationId: idSchema.optional(),
  date: calendarDateSchema.optional().describe("In each location's time zone"),
  status: statusSchema.optional(),
});
export type BookingQuery = z.output<typeof bookingQuerySchema>;

export const ownBookingQuerySchema = pageQuerySchema.extend({
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('past is newest first, and includes cancelled, declined and those with a job'),
});
export type OwnBookingQuery = z.output<typeof ownBookingQuerySchema>;

const sharedFieldsSchema = z.object({
  id: idSchema,
  status: statusSchema,
  start: instantSchema,
  end: instantSchema,
  timeZone: z.string(),
  locationId: idSchema,
  locationName: z.string(),
  vehicle: vehicleSummarySchema,
  serviceId: idSchema.nullable(),
  serviceName: z.string().nullable(),
  note: z.string().nullable(),
  jobId: idSchema.nullable(),
  quoteId: idSchema.nullish().describe('The quote that it books, until check-in'),
});

export const ownBookingSchema = sharedFieldsSchema
  .extend({
    ownerVehicleId: idSchema.nullable(),
    garageName: z.string(),
    locationAddress: z.string(),
    locationPhone: z.string().nullable(),
    isLocationBookable: isLocationBookableSchema,
  })
  .meta({ id: 'OwnBooking' });
export type OwnBooking = z.output<typeof ownBookingSchema>;

export const bookingSchema = sharedFieldsSchema
  .extend({
    vehicleId: idSchema.nullable(),
    customerId: idSchema
      .nullable()
      .describe(
        "Null until staff accept a guest's request, which has the guest's name, phone and vehicle",
      ),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    customerAlternatePhone: z.string().nullable(),
    unreachableReason: unreachableReasonSchema,
    isPhoneUnconfirmed: z.boolean(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.output<typeof bookingSchema>;

export const bookingDetailSchema = bookingSchema
  .extend({
    freeBayCount: z.number().describe('During the booking, not counting the booking itself'),
    permittedEnds: z
      .array(instantSchema)
      .describe('The current end and each slot end until closing, regardless of free bays'),
    laterDayEnds: z
      .array(instantSchema)
      .describe('Each slot end of the following days that the booking can cover'),
    isOutsideHours: z.boolean().describe('True if the location is closed at the start or the end'),
  })
  .meta({ id: 'BookingDetail' });
export type BookingDetail = z.output<typeof bookingDetailSchema>;
