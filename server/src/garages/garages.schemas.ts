import { z } from 'zod';
import { mediaSchema } from '../common/media/media.schemas.js';
import { allowBlank, emailSchema, idSchema, nameSchema } from '../common/schemas.js';
import {
  automaticFeeSchema,
  automaticFeesSchema,
  paymentTermsDaysSchema,
  taxIdSchema,
  taxNameSchema,
  taxRateSchema,
} from '../pricing/pricing-settings.schemas.js';
import { createDecimalSchema } from '../pricing/pricing.schemas.js';
import { invoiceSettingsInputSchema, invoiceSettingsSchema } from './invoice-settings.schemas.js';
import { locationSchema } from './locations/locations.schemas.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

const smsStagesSchema = z
  .array(
    z
      .enum([
        'received',
        'inspection',
        'in_progress',
        'quality_check',
        'ready',
        'delivered',
        'cancelled',
      ])
      .meta({ id: 'SmsStage' }),
  )
  .refine((stages) => new Set(stages).size === stages.length, 'Expected distinct stages')
  .describe('The stages that send an SMS. awaiting_approval always sends one.');

export const garageFieldsSchema = z.object({
  name: nameSchema,
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.includes(code), 'Expected an ISO 4217 code'),
  taxRatePct: taxRateSchema,
  taxName: taxNameSchema.optional(),
  isTaxInclusive: z.boolean().optional(),
});

export const garageUpdateSchema = garageFieldsSchema
  .extend({
    ...invoiceSettingsInputSchema.shape,
    email: allowBlank(emailSchema),
    canMechanicsBill: z.boolean(),
    taxId: allowBlank(taxIdSchema),
    paymentTermsDays: paymentTermsDaysSchema,
    automaticFees: automaticFeesSchema,
    shouldTextServiceReminders: z.boolean(),
    smsStages: smsStagesSchema,
    markupPct: createDecimalSchema(0, 1000, 3).nullable(),
    logoMediaId: idSchema.nullable().describe('An upload of the caller. Null removes the logo.'),
  })
  .partial()
  .meta({ id: 'GarageUpdate' });
export type GarageUpdate = z.output<typeof garageUpdateSchema>;

export const garageSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string().nullable().describe("Receives replies. Null selects an admin's address."),
    ownerUserId: idSchema.nullable(),
    canMechanicsBill: z
      .boolean()
      .describe('Mechanics may change prices, invoice and take payments'),
    currency: z.string(),
    taxRatePct: z.number(),
    taxName: z.string(),
    isTaxInclusive: z.boolean().describe('True when prices include tax'),
    automaticFees: z.array(automaticFeeSchema).describe('Added to every job'),
    markupPct: z
      .number()
      .nullable()
      .describe('Added to a cost to propose a price. Null proposes none.'),
    shouldTextServiceReminders: z
      .boolean()
      .describe('Texts a due service to customers without the app, once, in daytime'),
    taxId: z.string().nullable(),
    paymentTermsDays: z.number().describe('Days from the issue date to the due date of an invoice'),
    ...invoiceSettingsSchema.shape,
    smsStages: smsStagesSchema,
    logo: mediaSchema.nullable(),
    locations: z.array(locationSchema).describe("The active locations in the caller's scope"),
    archivedLocations: z.array(locationSchema),
  })
  .meta({ id: 'Garage' });
export type Garage = z.output<typeof garageSchema>;
