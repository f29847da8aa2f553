import * as yup from 'yup';
import type { PartInput } from '@/api/schema.generated';
import { createMoneySchema, createNumberSchema, shortTextSchema } from '@/lib/field-schemas';

export const stockLevelSchema = createNumberSchema({ min: 0, max: 99_999, decimalCount: 3 });

const codeSchema = shortTextSchema.max(64, 'Use at most 64 characters');

export function createPartSchema(currency: string): yup.ObjectSchema<PartInput> {
  return yup.object({
    locationId: yup.string().required('Choose a location'),
    name: shortTextSchema.required('Enter the part’s name'),
    sku: codeSchema.required('Enter a SKU or part number'),
    cost: createMoneySchema(currency).required('Enter the cost, or 0'),
    price: createMoneySchema(currency).required('Enter the price'),
    qty: stockLevelSchema,
    minQty: stockLevelSchema.nullable().default(null),
    barcode: codeSchema.nullable().optional(),
    shelf: codeSchema.nullable().optional(),
  });
}
