import * as yup from 'yup';
import { createNumberSchema, priceSchema, shortTextSchema } from '@/lib/field-schemas';

export const stockLevelSchema = createNumberSchema({ min: 0, max: 99_999, decimalCount: 3 });

export const partSchema = yup.object({
  locationId: yup.string().required('Choose a location'),
  name: shortTextSchema.required('Enter the part’s name'),
  sku: shortTextSchema.max(64, 'Use at most 64 characters').required('Enter a SKU or part number'),
  cost: priceSchema.required('Enter the cost, or 0'),
  price: priceSchema.required('Enter the price'),
  qty: stockLevelSchema,
  minQty: stockLevelSchema.default(0),
});
