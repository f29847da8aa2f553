import { z } from 'zod';
import { idSchema, nameSchema } from '../../common/schemas.js';
import { totalsSchema, WORK_KINDS } from '../../pricing/pricing.schemas.js';
import { periodReportSchema, recordQuerySchema } from '../reports.schemas.js';

const salesFigureSchema = z
  .enum(['invoice', 'void', 'credit_note', ...WORK_KINDS, 'exempt', 'untaxed', 'uncosted'])
  .meta({ id: 'SalesFigure' });
export type SalesFigure = z.output<typeof salesFigureSchema>;

export const salesEntryQuerySchema = recordQuerySchema.extend({
  figure: salesFigureSchema.optional().describe('Only the entries that make up this figure'),
  taxName: nameSchema.optional(),
  taxRatePct: z.coerce.number().min(0).max(100).optional(),
});
export type SalesEntryQuery = z.output<typeof salesEntryQuerySchema>;

const salesAmountsSchema = totalsSchema
  .pick({ subtotal: true, taxes: true, tax: true, total: true })
  .extend({
    byKind: z
      .array(z.object({ kind: z.enum(WORK_KINDS), subtotal: z.number() }))
      .describe('Every line kind, after discounts. Sums to subtotal.'),
    exemptSubtotal: z.number().describe('Sales to tax-exempt customers'),
    untaxedSubtotal: z.number().describe("Other customers' lines without a tax"),
    cost: z.number().describe('Of parts and sublet work'),
    uncostedLineCount: z.number().describe('Invoiced part and sublet lines without unitCost'),
    uncostedSubtotal: z.number().describe('The sales of such lines, which grossProfit excludes'),
    grossProfit: z.number().describe('subtotal minus cost and uncostedSubtotal'),
  });

export const salesEntrySchema = salesAmountsSchema
  .extend({
    id: z.string(),
    kind: z.enum(['invoice', 'void', 'credit_note']),
    date: z.iso.date(),
    number: z.string().describe('Of the credit note, or else of the invoice'),
    invoiceId: idSchema,
    creditNoteId: idSchema.nullable(),
    customerName: z.string(),
    plate: z.string(),
    locationName: z.string(),
  })
  .meta({ id: 'SalesEntry', description: 'A void or a credit note has negative amounts' });
export type SalesEntry = z.output<typeof salesEntrySchema>;

const quotedWorkSchema = z.object({
  quotedTotal: z.number().describe('The new work of answered estimates, with tax'),
  approvedTotal: z.number(),
});

export const estimateAnswerSchema = quotedWorkSchema
  .extend({
    id: idSchema.describe('Of the estimate'),
    date: z.iso.date(),
    jobId: idSchema,
    jobNumber: z.string(),
    customerName: z.string(),
  })
  .meta({ id: 'EstimateAnswer' });
export type EstimateAnswer = z.output<typeof estimateAnswerSchema>;

const approvalSummarySchema = quotedWorkSchema.extend({
  approvedPct: z.number().nullable().describe('Null when quotedTotal is 0'),
});
export type ApprovalSummary = z.output<typeof approvalSummarySchema>;

const salesSummarySchema = salesAmountsSchema.extend({
  invoiceCount: z.number().describe('Issued in the period, and not voided in it'),
  averageInvoice: z.number().nullable().describe('Their mean subtotal. Null without any.'),
  invoicedSubtotal: z.number().describe('Before voids and credit notes'),
  voidedSubtotal: z.number().describe('At most 0'),
  creditedSubtotal: z.number().describe('At most 0'),
});
export type SalesSummary = z.output<typeof salesSummarySchema>;

export const salesReportSchema = periodReportSchema
  .extend({ ...salesSummarySchema.shape, ...approvalSummarySchema.shape })
  .meta({ id: 'SalesReport' });
export type SalesReport = z.output<typeof salesReportSchema>;
