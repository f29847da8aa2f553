import { z } from 'zod';
import { instantSchema } from '../../common/schemas.js';
import { jobReminderSchema } from '../../customers/reminders/reminders.schemas.js';
import { paymentOptionsSchema } from '../../garages/invoice-settings.schemas.js';
import { responseChannelSchema } from '../../jobs/estimates/estimates.schemas.js';

const approvalSchema = z.object({
  byName: z.string().describe('The customer'),
  recordedByName: z.string().nullable().describe('The staff member, for phone and in_person'),
  channel: responseChannelSchema,
  at: instantSchema,
  total: z.number().describe("The job's approved total after this approval, with tax"),
});

const advisorySchema = z.object({
  name: z.string(),
  rating: z.enum(['urgent', 'advisory']),
  note: z.string().nullable(),
});

export const invoiceDetailsSchema = paymentOptionsSchema
  .extend({
    title: z.string(),
    footer: z.string().nullable(),
    complaint: z.string(),
    workDone: z.string().nullable(),
    purchaseOrder: z.string().nullable(),
    supplyDate: z.iso.date().describe('When the job became ready or delivered, or else issueDate'),
    approvals: z.array(approvalSchema).describe('Oldest first'),
    advisories: z
      .array(advisorySchema)
      .describe('The findings that the customer may see and that no line bills, urgent first'),
    reminders: z
      .array(jobReminderSchema)
      .describe('In vehicle.odometerUnit. Before delivery, the default intervals from supplyDate.'),
  })
  .meta({ id: 'InvoiceDetails' });
export type InvoiceDetails = z.output<typeof invoiceDetailsSchema>;
