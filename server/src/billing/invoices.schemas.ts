import { z } from 'zod';
import { createPageQuerySchema } from '../common/pagination.js';
import { idSchema, instantSchema, noteSchema } from '../common/schemas.js';
import { searchWordsSchema } from '../common/search-text.js';
import {
  odometerUnitSchema,
  vehicleSummarySchema,
} from '../customers/vehicles/vehicles.schemas.js';
import { paymentSchema } from '../jobs/job-payments.schemas.js';
import { partConditionSchema } from '../jobs/work/line-items.schemas.js';
import {
  expectedTotalSchema,
  netAmountsSchema,
  pricedLineSchema,
  totalsSchema,
} from '../pricing/pricing.schemas.js';
import { creditNoteSchema } from './credit-notes/credit-notes.schemas.js';
import { invoiceDetailsSchema } from './details/invoice-details.schemas.js';

const invoiceStatusSchema = z.enum(['unpaid', 'partial', 'paid', 'void']);

export const invoiceQuerySchema = createPageQuerySchema(z.int32()).extend({
  locationId: idSchema.optional(),
  status: invoiceStatusSchema.optional(),
  isOverdue: z
    .stringbool()
    .optional()
    .describe("Has a balance after dueDate, in the invoice's time zone"),
  search: searchWordsSchema.describe(
    'A customer, a plate, or an invoice number such as INV-71, whose invoice is listed first',
  ),
});
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

export const unpaidTotalQuerySchema = invoiceQuerySchema.pick({ locationId: true });
export type UnpaidTotalQuery = z.output<typeof unpaidTotalQuerySchema>;

export const unpaidTotalSchema = z
  .object({ balance: z.number(), invoiceCount: z.number() })
  .meta({ id: 'UnpaidTotal', description: 'Covers the statuses unpaid and partial' });
export type UnpaidTotal = z.output<typeof unpaidTotalSchema>;

export const invoiceInputSchema = z.object({
  shouldOmitUnapprovedLines: z
    .boolean()
    .optional()
    .describe('Declines the additions and increases that are not approved'),
  expectedJobTotal: expectedTotalSchema
    .optional()
    .describe("The job's total when its work was reviewed, unapproved work included"),
});
export type InvoiceInput = z.output<typeof invoiceInputSchema>;

export const voidInputSchema = z
  .object({
    reason: noteSchema,
    shouldKeepPayments: z
      .boolean()
      .optional()
      .describe("Reserves the payments for the job's next invoice"),
  })
  .meta({ id: 'VoidInput' });
export type VoidInput = z.output<typeof voidInputSchema>;

export const invoiceLineSchema = pricedLineSchema
  .extend({
    ...netAmountsSchema.shape,
    groupId: idSchema.nullable(),
    groupTitle: z.string().nullable(),
    partNumber: z.string().nullish(),
    partCondition: partConditionSchema.nullish(),
  })
  .meta({ id: 'InvoiceLine' });
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

/** An element of `invoices.lines`. No response has its `unitCost`, which release 1.0.0 did not store. */
export type StoredInvoiceLine = InvoiceLine & { unitCost?: number | null };

export const invoiceSummarySchema = totalsSchema
  .extend({
    id: idSchema,
    number: z.string(),
    status: invoiceStatusSchema,
    jobId: idSchema,
    locationId: idSchema,
    issuedAt: instantSchema,
    issueDate: z.iso.date(),
    dueDate: z.iso.date(),
    timeZone: z.string(),
    currency: z.string(),
    credited: z.number().describe('The total of the credit notes'),
    paid: z.number().describe('Payments minus refunds'),
    balance: z.number(),
    customer: z.object({
      name: z.string(),
      address: z.string().nullable(),
      taxId: z.string().nullish(),
    }),
    vehicle: vehicleSummarySchema.omit({ bodyType: true, paintColor: true }).extend({
      vin: z.string().nullable(),
      odometer: z.number(),
      odometerUnit: odometerUnitSchema,
    }),
  })
  .meta({ id: 'InvoiceSummary' });
export type InvoiceSummary = z.output<typeof invoiceSummarySchema>;

export const invoiceSchema = invoiceSummarySchema
  .extend({
    jobNumber: z.string(),
    customerId: idSchema,
    seller: z.object({
      name: z.string(),
      taxId: z.string().nullable(),
      address: z.string(),
      town: z.string(),
      postcode: z.string().nullable(),
      countryCode: z.string(),
      phone: z.string().nullable(),
    }),
    lines: z.array(invoiceLineSchema),
    details: invoiceDetailsSchema.nullable().describe('Null for an invoice of release 1.0.0'),
    payments: z.array(paymentSchema).describe('Payments and refunds, oldest first'),
    creditNotes: z.array(creditNoteSchema).describe('Oldest first'),
    voidedAt: instantSchema.nullable(),
    voidReason: z.string().nullable(),
    voidedByName: z.string().nullable(),
    replacementId: idSchema.nullable().describe("On a void invoice: the job's non-void invoice"),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.output<typeof invoiceSchema>;

export const customerInvoiceSchema = invoiceSchema
  .pick({
    id: true,
    number: true,
    issueDate: true,
    dueDate: true,
    credited: true,
    paid: true,
    balance: true,
    lines: true,
    details: true,
  })
  .extend({
    ...totalsSchema.shape,
    status: invoiceStatusSchema.exclude(['void']),
    creditNotes: z.array(creditNoteSchema.omit({ reason: true, byName: true })),
  })
  .meta({ id: 'CustomerInvoice' });
