import { z } from 'zod';
import { idSchema, instantSchema } from '../../common/schemas.js';

const quoteStatusSchema = z
  .enum(['draft', 'sent', 'declined', 'expired', 'accepted', 'requested', 'booked', 'lost'])
  .meta({ id: 'QuoteStatus', description: 'requested: its booking awaits confirmation by staff' });
export type QuoteStatus = z.output<typeof quoteStatusSchema>;

export const customerQuoteStateSchema = z
  .object({
    status: quoteStatusSchema,
    expiryDate: z.iso.date().describe("The last day of acceptance, in the location's time zone"),
    isExpired: z.boolean().describe('Blocks sending and acceptance, but not booking or check-in'),
    vehicleDescription: z.string().nullable(),
    hasVehicle: z
      .boolean()
      .describe('If false, vehicle.model is vehicleDescription, and its other fields are empty'),
    labourHours: z.number().describe('The approved labour hours, which its booking lasts'),
    booking: z
      .object({
        id: idSchema,
        status: z.enum(['requested', 'confirmed', 'checked_in']),
        start: instantSchema,
        end: instantSchema,
      })
      .nullable(),
  })
  .meta({ id: 'CustomerQuoteState' });

export const quoteStateSchema = customerQuoteStateSchema
  .extend({ lostReason: z.string().nullable() })
  .meta({ id: 'QuoteState' });
export type QuoteState = z.output<typeof quoteStateSchema>;

export interface StoredQuote extends Omit<QuoteState, 'status' | 'isExpired' | 'labourHours'> {
  quoteNumber: number;
}
