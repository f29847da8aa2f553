import { z } from 'zod';
import { customerAccountSchema } from '../../billing/accounts/accounts.schemas.js';
import { createPageQuerySchema, createPageSchema } from '../../common/pagination.js';
import { idSchema } from '../../common/schemas.js';
import { locationQuerySchema, recordQuerySchema } from '../reports.schemas.js';

const { ageing: ageingSchema } = customerAccountSchema.shape;

export const customerBalanceQuerySchema = createPageQuerySchema(
  z.object({ balance: z.number(), customerId: idSchema }),
).extend({
  ...locationQuerySchema.shape,
  age: ageingSchema.keyof().optional().describe('Counts only the invoices of this age'),
});
export type CustomerBalanceQuery = z.output<typeof customerBalanceQuerySchema>;

export const heldDepositQuerySchema = recordQuerySchema.omit({ from: true, to: true }).extend({
  isCredit: z.stringbool().optional().describe("Lists customers' credit instead of deposits"),
});
export type HeldDepositQuery = z.output<typeof heldDepositQuerySchema>;

export const customerBalanceSchema = z
  .object({
    customerId: idSchema,
    customerName: z.string(),
    balance: z.number().describe('Of open invoices, before credit'),
    invoiceCount: z.number(),
    overdueDays: z.number().describe('Of the most overdue invoice'),
    ageing: ageingSchema,
  })
  .meta({ id: 'CustomerBalance' });
export type CustomerBalance = z.output<typeof customerBalanceSchema>;

export const heldDepositSchema = z
  .object({
    id: z.string(),
    date: z.iso.date(),
    amount: z.number(),
    customerId: idSchema,
    customerName: z.string(),
    jobId: idSchema.nullable().describe('Null only for credit'),
    jobNumber: z.string().nullable(),
  })
  .meta({ id: 'HeldDeposit' });
export type HeldDeposit = z.output<typeof heldDepositSchema>;

const receivablesSummarySchema = z.object({
  total: z.number().describe('The balances of open invoices, before deposits and credit'),
  invoiceCount: z.number(),
  customerCount: z.number(),
  ageing: ageingSchema,
  depositTotal: z.number().describe('Held for jobs without an invoice'),
  creditTotal: z.number().describe("Customers' unused credit"),
});
export type ReceivablesSummary = z.output<typeof receivablesSummarySchema>;

export const receivablesReportSchema = receivablesSummarySchema
  .extend({
    date: z.iso.date(),
    currency: z.string(),
    customers: createPageSchema(customerBalanceSchema).describe(
      'The first page of /reports/receivables/customers',
    ),
    deposits: createPageSchema(heldDepositSchema).describe(
      'The first page of /reports/receivables/deposits',
    ),
  })
  .meta({ id: 'ReceivablesReport' });
export type ReceivablesReport = z.output<typeof receivablesReportSchema>;
