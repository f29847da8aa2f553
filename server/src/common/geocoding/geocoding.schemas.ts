import { z } from 'zod';
import { createTextSchema } from '../schemas.js';

/** Blank text is an error, where `z.coerce` would read it as 0. */
function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  return z.preprocess(
    (text) => (typeof text === 'string' && text.trim() !== '' ? Number(text) : text),
    z.number().min(-maxDegrees).max(maxDegrees),
  );
}

export const latitudeTextSchema = createDegreesSchema(90);
export const longitudeTextSchema = createDegreesSchema(180);

export const geocodingQuerySchema = z
  .object({
    search: createTextSchema(200).describe(
      'A postcode, or a town with an optional region or country',
    ),
    countryCode: createTextSchema(3)
      .toUpperCase()
      .optional()
      .describe('Matches in this country come first'),
    isCountryOnly: z.stringbool().optional().describe('Omits the matches outside countryCode'),
  })
  .refine(({ countryCode, isCountryOnly }) => !isCountryOnly || countryCode !== undefined, {
    path: ['countryCode'],
    message: 'Required with isCountryOnly',
  });
export type GeocodingQuery = z.output<typeof geocodingQuerySchema>;

export const localitySuggestionSchema = z
  .object({
    id: z.number(),
    town: z.string(),
    addressTown: z.string().describe('The searched name if it is a local or former one, else town'),
    postcode: z.string().nullable(),
    region: z.string().nullable(),
    nearbyCity: z.string().nullable().describe('Set when the region has another town of this name'),
    countryCode: z.string(),
    countryName: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'LocalitySuggestion' });
export type LocalitySuggestion = z.output<typeof localitySuggestionSchema>;
