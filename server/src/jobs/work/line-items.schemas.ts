import { z } from 'zod';
import { allowBlank, createTextSchema, idSchema } from '../../common/schemas.js';
import {
  createDecimalSchema,
  MAX_PRICE,
  pricedLineSchema,
  priceSchema,
  quantitySchema,
} from '../../pricing/pricing.schemas.js';

export const MAX_LINE_COUNT = 200;

export const jobServiceInputSchema = z.object({
  serviceId: idSchema,
  groupId: idSchema.optional().describe('By default the service gets its own group'),
});
export type JobServiceInput = z.output<typeof jobServiceInputSchema>;

export const stockConfirmationSchema = z.object({
  confirmNegativeStock: z.boolean().optional().describe('Lets an admin take stock below zero'),
});
export type StockConfirmation = z.output<typeof stockConfirmationSchema>;

export const partConditionSchema = z
  .enum(['new', 'used', 'reconditioned'])
  .meta({ id: 'PartCondition' });

/** The fields that no estimate contains, and that therefore affect no approval. */
export const lineDetailsSchema = z.object({
  partNumber: allowBlank(createTextSchema(64)).describe(
    'For kind part. A new line defaults to the sku of partId.',
  ),
  partCondition: partConditionSchema.nullish().describe('For kind part'),
  unitCost: priceSchema
    .nullish()
    .describe(
      'For kinds part and sublet, without tax. A new line defaults to the cost of partId, unless that is 0.',
    ),
});

const editableFieldsSchema = stockConfirmationSchema.extend({
  ...lineDetailsSchema.shape,
  description: createTextSchema(1000).min(1),
  qty: quantitySchema.optional().describe('Required without ratePct'),
  unitPrice: createDecimalSchema(-MAX_PRICE, MAX_PRICE, 3)
    .optional()
    .describe('Required without ratePct. Negative only for a discount.'),
  ratePct: createDecimalSchema(0.001, 100, 3)
    .nullish()
    .describe(
      "For a discount or fee, in place of qty and unitPrice: a share of its group's work, or of the job's without groupId",
    ),
  maxAmount: createDecimalSchema(0.001, MAX_PRICE, 3).nullish().describe('Caps a fee with ratePct'),
  taxable: z
    .boolean()
    .nullish()
    .describe('True by default, but null for a discount, which is then split over all its lines'),
  isOptional: z.boolean().optional().describe("Sets isOptional of the line's group"),
  groupId: idSchema
    .nullish()
    .describe('Without a group, work gets its own, and a discount applies to the whole job'),
});

export const lineItemInputSchema = editableFieldsSchema
  .extend({
    kind: pricedLineSchema.shape.kind,
    partId: idSchema.optional(),
    serviceId: idSchema.optional(),
    isUsed: z.boolean().optional().describe('Deducts the part from stock at once'),
  })
  .refine((line) => !line.partId || line.kind === 'part', {
    path: ['partId'],
    message: 'Allowed only for kind part',
  })
  .refine((line) => !line.serviceId || line.kind === 'labour', {
    path: ['serviceId'],
    message: 'Allowed only for kind labour',
  })
  .meta({ id: 'LineItemInput' });
export type LineItemInput = z.output<typeof lineItemInputSchema>;

export const lineItemUpdateSchema = editableFieldsSchema.partial().meta({ id: 'LineItemUpdate' });
export type LineItemUpdate = z.output<typeof lineItemUpdateSchema>;

export const lineStatusSchema = z
  .enum(['draft', 'sent', 'approved', 'declined'])
  .meta({ id: 'LineStatus' });
export type LineStatus = z.output<typeof lineStatusSchema>;

export const lineValuesSchema = pricedLineSchema
  .omit({ id: true, kind: true })
  .meta({ id: 'LineValues' });
export type LineValues = z.output<typeof lineValuesSchema>;

export const groupedLineSchema = pricedLineSchema.extend({
  total: z.number().describe("A discount's total is capped at its work"),
  groupId: idSchema
    .nullable()
    .describe('Null for a discount on the whole job, and for an automatic fee'),
  previousValues: lineValuesSchema
    .nullable()
    .describe('Set for an unanswered increase: the approved values that a decline restores'),
});

export const lineItemSchema = groupedLineSchema
  .extend({
    jobId: idSchema,
    partId: idSchema.nullable(),
    partNumber: z.string().nullable(),
    partCondition: partConditionSchema.nullable(),
    unitCost: z.number().nullable().describe('Null if unknown. Never sent to a customer.'),
    serviceId: idSchema.nullable(),
    status: lineStatusSchema,
    approved: z.boolean(),
    isOptional: z.boolean(),
    isCapped: z.boolean().describe('True for a discount that exceeds its work'),
    isUsed: z.boolean(),
    isUnpriced: z
      .boolean()
      .describe(
        'Blocks sending and approval until staff with the billing permission set unitPrice',
      ),
    stockQty: z.number().nullable().describe("The part's quantity in stock"),
  })
  .meta({ id: 'LineItem' });
export type LineItem = z.output<typeof lineItemSchema>;
