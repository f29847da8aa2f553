import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, idSchema, nameSchema } from '../../common/schemas.js';
import { createDecimalSchema, priceSchema, quantitySchema } from '../../pricing/pricing.schemas.js';

const MAX_PART_COUNT = 30;

const intervalUnitSchema = z.enum(['km', 'mi']).describe('Of intervalDistance. The default is km.');

const taxableSchema = z.boolean().describe('Of the labour, not of the parts. True by default.');

const partsInputSchema = z
  .array(
    z.object({
      sku: createTextSchema(64).min(1),
      name: nameSchema
        .optional()
        .describe('Names the part where it is missing. The SKU by default.'),
      qty: quantitySchema,
    }),
  )
  .max(MAX_PART_COUNT)
  .refine(
    (parts) => new Set(parts.map(({ sku }) => sku.toLowerCase())).size === parts.length,
    'Each sku may appear only once',
  );

export const servicePartSchema = z
  .object({ sku: z.string(), name: z.string(), qty: z.number() })
  .meta({ id: 'ServicePart' });

export const serviceInputSchema = z
  .object({
    name: nameSchema,
    defaultLabourHours: createDecimalSchema(0.001, 999, 3),
    labourRate: priceSchema,
    taxable: taxableSchema.optional(),
    parts: partsInputSchema.optional(),
    intervalMonths: z.int().min(1).max(120).nullable().optional(),
    intervalDistance: z.int().min(1).max(999_999).nullable().optional(),
    intervalUnit: intervalUnitSchema.optional(),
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
    price: z.number().describe('defaultLabourHours times labourRate'),
    taxable: taxableSchema,
    parts: z.array(servicePartSchema),
    intervalMonths: z.number().nullable().describe('Until this service is due again'),
    intervalDistance: z.number().nullable(),
    intervalUnit: intervalUnitSchema,
    isArchived: z.boolean(),
  })
  .meta({ id: 'Service' });
export type Service = z.output<typeof serviceSchema>;
export type ServiceRow = Omit<Service, 'price'>;
