import { z } from 'zod';
import { partSchema } from '../../../catalog/inventory/parts.schemas.js';
import { idSchema } from '../../../common/schemas.js';
import { orderItemSchema, orderTargetSchema } from '../orders/part-orders.schemas.js';
import { supplierSchema } from '../suppliers/suppliers.schemas.js';

export const supplierAssignmentSchema = orderTargetSchema
  .safeExtend({ supplierId: idSchema })
  .meta({ id: 'SupplierAssignment' });
export type SupplierAssignment = z.output<typeof supplierAssignmentSchema>;

const orderSuggestionSchema = orderItemSchema
  .extend({
    id: idSchema.describe('Of the line, or else of the low-stock part'),
    cost: z.number().nullable().describe('qty times unitCost'),
    stockQty: z.number().nullable(),
    transferSource: partSchema
      .pick({ id: true, name: true, qty: true, locationId: true, locationName: true })
      .nullable()
      .describe("The same SKU at another of the caller's locations"),
  })
  .meta({ id: 'OrderSuggestion' });
export type OrderSuggestion = z.output<typeof orderSuggestionSchema>;

const suggestionGroupSchema = z
  .object({
    id: z.string(),
    locationId: idSchema,
    supplier: supplierSchema.nullable(),
    cost: z.number().nullable().describe('Null if an item has no cost'),
    items: z.array(orderSuggestionSchema),
  })
  .meta({ id: 'OrderSuggestionGroup' });
export type SuggestionGroup = z.output<typeof suggestionGroupSchema>;

export const orderSuggestionsSchema = z
  .object({ groups: z.array(suggestionGroupSchema).describe('One per supplier and location') })
  .meta({ id: 'OrderSuggestions' });
export type OrderSuggestions = z.output<typeof orderSuggestionsSchema>;
