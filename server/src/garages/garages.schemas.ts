import { z } from 'zod';
import { idSchema, nameSchema } from '../common/schemas.js';
import { locationInputSchema, locationSchema } from '../locations/locations.schemas.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

export const garageInputSchema = z
  .object({
    name: nameSchema,
    currency: z
      .string()
      .toUpperCase()
      .refine((code) => CURRENCY_CODES.includes(code), 'Expected an ISO 4217 code'),
    taxRatePct: z.number().min(0).max(100).multipleOf(0.001),
    location: locationInputSchema,
  })
  .meta({ id: 'GarageInput' });
export type GarageInput = z.output<typeof garageInputSchema>;

export const garageSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerUserId: idSchema.nullable(),
    currency: z.string(),
    taxRatePct: z.number(),
    locations: z.array(locationSchema).describe("The locations in the caller's scope"),
  })
  .meta({ id: 'Garage' });
export type Garage = z.output<typeof garageSchema>;
