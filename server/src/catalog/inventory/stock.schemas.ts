import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, idSchema, instantSchema, noteSchema } from '../../common/schemas.js';
import {
  createDecimalSchema,
  MAX_QUANTITY,
  quantitySchema,
} from '../../pricing/pricing.schemas.js';
import { stockLevelSchema } from './parts.schemas.js';

export const stockMoveInputSchema = z
  .object({
    delta: createDecimalSchema(-MAX_QUANTITY, MAX_QUANTITY, 3).refine(
      (delta) => delta !== 0,
      'Must not be 0',
    ),
    reason: z.enum(['purchase', 'adjust']),
    note: allowBlank(noteSchema),
    confirmNegativeStock: z.boolean().optional().describe('Takes effect for an admin only'),
  })
  .refine(({ delta, reason }) => reason !== 'purchase' || delta > 0, {
    path: ['delta'],
    message: 'Must be positive when reason is purchase',
  })
  .meta({ id: 'StockMoveInput' });
export type StockMoveInput = z.output<typeof stockMoveInputSchema>;

export const stockCountInputSchema = z
  .object({ qty: stockLevelSchema.describe('The counted quantity'), note: allowBlank(noteSchema) })
  .meta({ id: 'StockCountInput' });
export type StockCountInput = z.output<typeof stockCountInputSchema>;

export const stockTransferInputSchema = z
  .object({
    toLocationId: idSchema,
    qty: quantitySchema,
    confirmNegativeStock: stockMoveInputSchema.shape.confirmNegativeStock,
  })
  .meta({ id: 'StockTransferInput' });
export type StockTransferInput = z.output<typeof stockTransferInputSchema>;

export const stockMoveQuerySchema = createPageQuerySchema(z.int());
export type StockMoveQuery = z.output<typeof stockMoveQuerySchema>;

export const stockMoveSchema = z
  .object({
    id: idSchema,
    partId: idSchema,
    delta: z.number(),
    reason: z.enum(['job', 'purchase', 'adjust']),
    jobId: idSchema.nullable(),
    jobNumber: z.string().nullable(),
    note: z.string().nullable(),
    byName: z.string(),
    at: instantSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'StockMove' });
export type StockMove = z.output<typeof stockMoveSchema>;
