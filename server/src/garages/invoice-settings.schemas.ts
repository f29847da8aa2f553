import { z } from 'zod';
import { allowBlank, createTextSchema } from '../common/schemas.js';

const paymentUrlSchema = createTextSchema(500).refine(
  (url) => /^https:\/\/[^\s/?#@]+([/?#]\S*)?$/i.test(url) && URL.canParse(url),
  'Expected an https URL without credentials',
);

export const invoiceSettingsInputSchema = z.object({
  invoiceTitle: createTextSchema(40).min(1),
  invoiceFooter: allowBlank(createTextSchema(1000)),
  paymentInstructions: allowBlank(createTextSchema(1000)),
  paymentUrl: allowBlank(paymentUrlSchema),
  nextInvoiceNumber: z
    .int()
    .min(1)
    .max(99_999_999)
    .describe('Must exceed the number of every issued invoice, void ones included'),
});

export const paymentOptionsSchema = z.object({
  paymentInstructions: z.string().nullable(),
  paymentUrl: z.string().nullable().describe("An https link to the garage's own payment page"),
});

export const invoiceSettingsSchema = paymentOptionsSchema.extend({
  invoiceTitle: z.string(),
  invoiceFooter: z.string().nullable(),
  nextInvoiceNumber: z.number(),
});
