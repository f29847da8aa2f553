import { z } from 'zod';
import { createPageQuerySchema } from '../../../common/pagination.js';
import {
  allowBlank,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
} from '../../../common/schemas.js';
import { jobPartOrderSchema } from '../../../jobs/jobs.schemas.js';
import { stockConfirmationSchema } from '../../../jobs/work/line-items.schemas.js';
import { deliverySchema } from '../../../notifications/notifications.schemas.js';
import { priceSchema, quantitySchema } from '../../../pricing/pricing.schemas.js';
import { supplierSchema } from '../suppliers/suppliers.schemas.js';

const statusSchema = jobPartOrderSchema.shape.status;

export const orderTargetSchema = z
  .object({
    lineItemId: idSchema.nullish().describe("A job's line of kind part"),
    partId: idSchema.nullish().describe('For stock. Ignored when lineItemId is set.'),
  })
  .refine(({ lineItemId, partId }) => Boolean(lineItemId ?? partId), {
    path: ['partId'],
    message: 'Required without lineItemId',
  });
export type OrderTargetInput = z.output<typeof orderTargetSchema>;

export const partOrdersInputSchema = z
  .object({
    supplierId: idSchema,
    expectedAt: instantInputSchema,
    shouldEmail: z.boolean().optional().describe('Sends the supplier one email with all items'),
    items: z
      .array(orderTargetSchema.safeExtend({ qty: quantitySchema }))
      .min(1)
      .max(500)
      .describe('Of one location. Each becomes one order.'),
  })
  .meta({ id: 'PartOrdersInput' });
export type PartOrdersInput = z.output<typeof partOrdersInputSchema>;

const receiptFieldsSchema = z.object({
  unitCost: priceSchema.nullish().describe('Without tax'),
  supplierReference: allowBlank(nameSchema),
});

export const partOrderUpdateSchema = receiptFieldsSchema
  .extend({ supplierId: idSchema, qty: quantitySchema, expectedAt: instantInputSchema })
  .partial()
  .meta({
    id: 'PartOrderUpdate',
    description: 'supplierId, qty and expectedAt require the status ordered',
  });
export type PartOrderUpdate = z.output<typeof partOrderUpdateSchema>;

export const orderStatusInputSchema = receiptFieldsSchema
  .extend({
    ...stockConfirmationSchema.shape,
    status: statusSchema,
    expectedStatus: statusSchema,
    qty: quantitySchema.optional().describe('Less than the whole quantity splits the order'),
    isCore: z
      .boolean()
      .optional()
      .describe('From received to to_return: returns the old unit, and keeps the received part'),
    creditAmount: priceSchema.nullish().describe('For the status credited'),
  })
  .meta({ id: 'OrderStatusInput' });
export type OrderStatusInput = z.output<typeof orderStatusInputSchema>;

export const orderScopeQuerySchema = z.object({ locationId: idSchema.optional() });
export type OrderScopeQuery = z.output<typeof orderScopeQuerySchema>;

export const partOrderQuerySchema = createPageQuerySchema(
  z.object({ at: instantInputSchema, id: idSchema }),
).extend({
  ...orderScopeQuerySchema.shape,
  status: z.enum(statusSchema.options).default('ordered'),
  partId: idSchema.optional().describe('Only the orders of this stock part'),
});
export type PartOrderQuery = z.output<typeof partOrderQuerySchema>;

/** The fields that an order shares with a suggestion. */
export const orderItemSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  jobId: idSchema.nullable().describe('Null for stock'),
  jobNumber: z.string().nullable(),
  vehicleModel: z.string().nullable(),
  lineItemId: idSchema.nullable(),
  partId: idSchema.nullable(),
  description: z.string(),
  partNumber: z.string().nullable(),
  qty: z.number(),
  unitCost: z.number().nullable(),
});

export const partOrderSchema = orderItemSchema
  .extend({
    ...jobPartOrderSchema.shape,
    supplier: supplierSchema,
    supplierReference: z.string().nullable(),
    isCore: z.boolean(),
    isObsolete: z.boolean().describe('Its line was removed or declined, or its job cancelled'),
    creditAmount: z.number().nullable(),
    emailStatus: deliverySchema.shape.status.nullable(),
    statusChangedAt: instantSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'PartOrder' });
export type PartOrder = z.output<typeof partOrderSchema>;

export interface PartOrderRow extends PartOrder {
  supplierId: string;
  notificationId: string | null;
  vehicleName: string;
}

export const orderCountsSchema = z
  .object({ suggestionCount: z.number(), orderedCount: z.number(), returnCount: z.number() })
  .meta({ id: 'OrderCounts' });
export type OrderCounts = z.output<typeof orderCountsSchema>;
