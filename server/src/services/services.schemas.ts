import { z } from 'zod';
import { createDecimalSchema, priceSchema } from '../common/money.js';
import { createPageQuerySchema } from '../common/pagination.js';
import { idSchema, nameSchema } from '../common/schemas.js';

export const serviceInputSchema = z
  .object({
    name: nameSchema,
    defaultLabourHours: createDecimalSchema(0.001, 999, 3),
    labourRate: priceSchema,
  })
  .meta({ id: 'ServiceInput' });
export type ServiceInput = z.output<typeof serviceInputSchema>;

export const serviceUpdateSchema = serviceInputSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .meta({ id: 'ServiceUpdate' });
export type ServiceUpdate = z.output<typeof serviceUpdateSchema>;

export const serviceQuerySchema = createPageQuerySchema(
  z.object({ name: nameSchema, id: idSchema }),
).extend({ isArchived: z.stringbool().default(false) });
export type ServiceQuery = z.output<typeof serviceQuerySchema>;

export const serviceSchema = z
  .object({
    id: idSchema,
    garageId: idSchema,
    name: z.string(),
    defaultLabourHours: z.number(),
    labourRate: z.number(),
    price: z.number().describe('defaultLabourHours times labourRate, before tax'),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Service' });
export type Service = z.output<typeof serviceSchema>;
