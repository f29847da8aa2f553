import { z } from 'zod';
import { createTextSchema, idSchema } from '../schemas.js';

export const mediaVariantSchema = z.enum(['full', 'thumbnail']);
export type MediaVariant = z.output<typeof mediaVariantSchema>;

export const signedQuerySchema = z.object({
  expires: z.coerce.number().int().describe('Unix time in seconds'),
  signature: createTextSchema(100),
});
export type SignedQuery = z.output<typeof signedQuerySchema>;
export type SignedRequest = SignedQuery & { variant: MediaVariant };

const signedUrlSchema = z
  .string()
  .describe("Relative to the API's address; valid for at most 48 hours");

export const mediaSchema = z
  .object({ id: idSchema, url: signedUrlSchema, thumbnailUrl: signedUrlSchema })
  .meta({ id: 'Media' });
export type Media = z.output<typeof mediaSchema>;
