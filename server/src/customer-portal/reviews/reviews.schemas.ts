import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, idSchema, instantSchema, noteSchema } from '../../common/schemas.js';

export const reviewInputSchema = z
  .object({ stars: z.int().min(1).max(5), text: allowBlank(noteSchema) })
  .meta({ id: 'ReviewInput' });
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewQuerySchema = createPageQuerySchema(z.int());
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

export const reviewSchema = z
  .object({
    id: idSchema,
    stars: z.number(),
    text: z.string().nullable(),
    reviewerFirstName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;
