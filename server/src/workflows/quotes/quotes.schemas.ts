import { z } from 'zod';
import { bookingInputSchema } from '../../bookings/bookings.schemas.js';
import { calendarDateSchema } from '../../common/calendar.js';
import { allowBlank, idSchema, nameSchema, noteSchema } from '../../common/schemas.js';
import { vehicleSelectionSchema } from '../../customers/customers.schemas.js';
import { jobQuerySchema, jobSummarySchema } from '../../jobs/jobs.schemas.js';
import {
  customerQuoteStateSchema,
  quoteStateSchema,
} from '../../jobs/quotes/quote-state.schemas.js';

export const DEFAULT_VALIDITY_DAYS = 30;

export const quoteInputSchema = vehicleSelectionSchema
  .extend({
    vehicleDescription: allowBlank(nameSchema).describe(
      'Required without vehicleId and newVehicle',
    ),
    complaint: noteSchema,
    expiryDate: calendarDateSchema
      .optional()
      .describe(`By default in ${DEFAULT_VALIDITY_DAYS} days`),
  })
  .meta({ id: 'QuoteInput' });
export type QuoteInput = z.output<typeof quoteInputSchema>;

export const quoteUpdateSchema = z
  .object({
    complaint: noteSchema,
    expiryDate: calendarDateSchema,
    customerId: idSchema.describe(
      'Revokes the link, and withdraws the estimate. Cannot change while it has a booking.',
    ),
    vehicleId: idSchema.describe(
      'Replaces vehicleDescription. Cannot change while it has a booking.',
    ),
    vehicleDescription: nameSchema,
  })
  .partial()
  .meta({ id: 'QuoteUpdate' });
export type QuoteUpdate = z.output<typeof quoteUpdateSchema>;

export const quoteLossSchema = z
  .object({ reason: noteSchema.min(1).describe('Visible only to staff') })
  .meta({ id: 'QuoteLoss' });
export type QuoteLoss = z.output<typeof quoteLossSchema>;

export const quoteQuerySchema = jobQuerySchema
  .pick({ cursor: true, limit: true, locationId: true, customerId: true })
  .extend({
    isLost: z.stringbool().default(false),
    search: jobQuerySchema.shape.search.describe(
      'A quote number, or parts of a vehicle description, plate, VIN, customer name or phone',
    ),
  });
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

const sharedFieldsSchema = jobSummarySchema.pick({
  id: true,
  number: true,
  complaint: true,
  vehicle: true,
  locationId: true,
  locationName: true,
  timeZone: true,
  currency: true,
  createdAt: true,
});

export const quoteSummarySchema = sharedFieldsSchema
  .extend({
    ...jobSummarySchema.pick({ customerId: true, customerName: true, total: true }).shape,
    quote: quoteStateSchema,
  })
  .meta({ id: 'QuoteSummary' });
export type QuoteSummary = z.output<typeof quoteSummarySchema>;

export const ownQuoteSchema = sharedFieldsSchema
  .extend({
    garageName: z.string(),
    total: z.number().describe("The pending estimate's total, or else the approved total"),
    quote: customerQuoteStateSchema,
  })
  .meta({ id: 'OwnQuote' });
export type OwnQuote = z.output<typeof ownQuoteSchema>;

export const quoteBookingInputSchema = bookingInputSchema
  .omit({ locationId: true, customerId: true, newCustomer: true, serviceId: true })
  .meta({ id: 'QuoteBookingInput', description: "The vehicle defaults to the quote's" });
export type QuoteBookingInput = z.output<typeof quoteBookingInputSchema>;

export const trackedQuoteBookingSchema = quoteBookingInputSchema
  .pick({ start: true, note: true, newVehicle: true })
  .meta({
    id: 'TrackedQuoteBookingInput',
    description: 'The vehicle applies only to a quote with a vehicleDescription',
  });

export const ownQuoteBookingSchema = trackedQuoteBookingSchema
  .extend({ vehicleId: idSchema.optional().describe("One of the caller's own vehicles") })
  .meta({ id: 'OwnQuoteBookingInput' });
