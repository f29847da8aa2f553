import { z } from 'zod';
import { allowBlank, createTextSchema, idSchema, nameSchema } from '../common/schemas.js';
import { locationInputSchema, locationSchema } from '../locations/locations.schemas.js';
import { mediaSchema } from '../media/media.schemas.js';
import { serviceInputSchema } from '../services/services.schemas.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

const garageFieldsSchema = z.object({
  name: nameSchema,
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.includes(code), 'Expected an ISO 4217 code'),
  taxRatePct: z.number().min(0).max(100).multipleOf(0.001),
});

export const garageInputSchema = garageFieldsSchema
  .extend({
    location: locationInputSchema,
    services: z.array(serviceInputSchema).max(50).optional(),
  })
  .meta({ id: 'GarageInput' });
export type GarageInput = z.output<typeof garageInputSchema>;

export const garageUpdateSchema = garageFieldsSchema
  .extend({
    taxId: allowBlank(createTextSchema(64)),
    paymentTermsDays: z.int().min(0).max(365),
    logoMediaId: idSchema.nullable().describe('An upload of the caller. Null removes the logo.'),
  })
  .partial()
  .meta({ id: 'GarageUpdate' });
export type GarageUpdate = z.output<typeof garageUpdateSchema>;

export const garageSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerUserId: idSchema.nullable(),
    currency: z.string(),
    taxRatePct: z.number(),
    taxId: z.string().nullable(),
    paymentTermsDays: z.number().describe('Days from the issue date to the due date of an invoice'),
    logo: mediaSchema.nullable(),
    locations: z.array(locationSchema).describe("The locations in the caller's scope"),
  })
  .meta({ id: 'Garage' });
export type Garage = z.output<typeof garageSchema>;
