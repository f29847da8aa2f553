import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, createTextSchema, idSchema, nameSchema } from '../../common/schemas.js';
import { createDecimalSchema, MAX_QUANTITY, priceSchema } from '../../pricing/pricing.schemas.js';

export const stockLevelSchema = createDecimalSchema(0, MAX_QUANTITY, 3);

const partFieldsSchema = z.object({
  sku: createTextSchema(64).min(1),
  name: nameSchema,
  cost: priceSchema,
  price: priceSchema,
  minQty: stockLevelSchema.nullable().optional().describe('Null disables the low-stock alert'),
  barcode: allowBlank(createTextSchema(64)),
  shelf: allowBlank(createTextSchema(64)),
});

export const partInputSchema = partFieldsSchema
  .extend({
    locationId: idSchema,
    qty: stockLevelSchema.default(0).describe('The opening stock, recorded as a stock move'),
  })
  .meta({ id: 'PartInput' });
export type PartInput = z.output<typeof partInputSchema>;

export const partUpdateSchema = partFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .meta({ id: 'PartUpdate' });
export type PartUpdate = z.output<typeof partUpdateSchema>;

export const partQuerySchema = createPageQuerySchema(
  z.object({ searchText: createTextSchema(2000), id: idSchema }),
).extend({
  locationId: idSchema.optional(),
  search: createTextSchema(200)
    .optional()
    .describe('Words of the name, SKU, barcode or shelf, in any order'),
  barcode: createTextSchema(64)
    .min(1)
    .optional()
    .describe('Equals the SKU, or the barcode apart from leading zeros'),
  isLowStock: z.stringbool().optional(),
  isArchived: z.stringbool().default(false),
});
export type PartQuery = z.output<typeof partQuerySchema>;

export const partSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    locationName: z.string(),
    sku: z.string(),
    name: z.string(),
    qty: z.number(),
    cost: z.number(),
    price: z.number(),
    minQty: z.number().nullable(),
    barcode: z.string().nullable(),
    shelf: z.string().nullable(),
    isLowStock: z.boolean(),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Part' });
export type Part = z.output<typeof partSchema>;
