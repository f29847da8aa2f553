import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantSchema } from '../../common/schemas.js';
import { paymentMethodSchema, paymentSchema } from '../../jobs/job-payments.schemas.js';
import { ledgerAmountSchema, paymentInputSchema } from '../ledger/payments.schemas.js';

const MAX_ALLOCATION_COUNT = 1000;

const allocationsSchema = z
  .array(z.object({ invoiceId: idSchema, amount: ledgerAmountSchema }))
  .max(MAX_ALLOCATION_COUNT)
  .refine(
    (allocations) =>
      new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length,
    'Expected each invoiceId at most once',
  )
  .optional()
  .describe('Must sum to amount. When absent, the oldest invoice is paid first.');

export const customerPaymentInputSchema = paymentInputSchema
  .extend({ locationId: idSchema, allocations: allocationsSchema })
  .meta({ id: 'CustomerPaymentInput' });
export type CustomerPaymentInput = z.output<typeof customerPaymentInputSchema>;

export const allocationInputSchema = z
  .object({
    amount: ledgerAmountSchema
      .optional()
      .describe('Defaults to the sum of allocations, or else to the largest possible amount'),
    allocations: allocationsSchema,
  })
  .meta({ id: 'AllocationInput' });
export type AllocationInput = z.output<typeof allocationInputSchema>;

export const customerRefundInputSchema = paymentInputSchema
  .extend({
    locationId: idSchema,
    jobId: idSchema.optional().describe("Refunds this job's deposit instead of credit"),
  })
  .meta({ id: 'CustomerRefundInput' });
export type CustomerRefundInput = z.output<typeof customerRefundInputSchema>;

export const paymentPreviewSchema = z
  .object({
    amount: z.number(),
    remainingBalance: z.number().describe('Of all open invoices, after the payment'),
    allocations: z
      .array(z.object({ invoiceId: idSchema, amount: z.number(), remainingBalance: z.number() }))
      .describe('One per open invoice, oldest first, also where amount is 0'),
  })
  .meta({ id: 'PaymentPreview' });
export type PaymentPreview = z.output<typeof paymentPreviewSchema>;

const openInvoiceSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    jobId: idSchema,
    locationId: idSchema,
    plate: z.string(),
    purchaseOrder: z.string().nullable(),
    issueDate: z.iso.date(),
    dueDate: z.iso.date(),
    overdueDays: z.number().describe("Days since dueDate in the location's time zone, at least 0"),
    total: z.number(),
    balance: z.number(),
  })
  .meta({ id: 'OpenInvoice' });
export type OpenInvoice = z.output<typeof openInvoiceSchema>;

export const customerAccountSchema = z
  .object({
    currency: z.string(),
    balance: z.number().describe('invoiceBalance minus credit'),
    invoiceBalance: z.number().describe('The sum of the balances of openInvoices'),
    overdueBalance: z.number(),
    credit: z.number().describe('Can be refunded or applied to invoices. Excludes deposits.'),
    applicableCredit: z.number().describe('The smaller of credit and invoiceBalance'),
    depositTotal: z.number(),
    deposits: z
      .array(z.object({ jobId: idSchema, jobNumber: z.string(), amount: z.number() }))
      .describe('Reserved for jobs without an invoice'),
    ageing: z
      .object({
        notDue: z.number(),
        days1To30: z.number(),
        days31To60: z.number(),
        days61To90: z.number(),
        over90Days: z.number(),
      })
      .describe('invoiceBalance by overdueDays'),
    openInvoices: z.array(openInvoiceSchema).describe('Oldest first'),
  })
  .meta({ id: 'CustomerAccount', description: "Covers the caller's locations" });
export type CustomerAccount = z.output<typeof customerAccountSchema>;

export const customerPaymentQuerySchema = createPageQuerySchema(
  z.object({ date: calendarDateSchema, sequenceNumber: z.int() }),
);
export type CustomerPaymentQuery = z.output<typeof customerPaymentQuerySchema>;

const paymentCorrectionSchema = z
  .object({
    previousAmount: z.number(),
    previousMethod: paymentMethodSchema,
    previousDate: z.iso.date(),
    previousReference: z.string().nullable(),
    reason: z.string().nullable(),
    byName: z.string(),
    at: instantSchema,
  })
  .meta({ id: 'PaymentCorrection' });

export const customerPaymentSchema = paymentSchema
  .omit({ totalAmount: true, isCorrected: true })
  .extend({
    amount: z.number().describe('Positive for both kinds. 0 after a correction removed the entry.'),
    customerId: idSchema,
    locationId: idSchema,
    allocations: z
      .array(
        z.object({
          jobId: idSchema,
          invoiceId: idSchema.nullable().describe('Null for a deposit'),
          number: z.string().describe('Of the invoice, or else of the job'),
          amount: z.number(),
        }),
      )
      .describe("The invoices and jobs of the caller's locations"),
    corrections: z.array(paymentCorrectionSchema).describe('Oldest first'),
  })
  .meta({ id: 'CustomerPayment' });
export type CustomerPayment = z.output<typeof customerPaymentSchema>;
