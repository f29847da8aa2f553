import { z } from 'zod';
import { allowBlank, emailSchema, idSchema } from '../../common/schemas.js';
import { deliverySchema } from '../../notifications/notifications.schemas.js';
import { statementQuerySchema } from '../documents.schemas.js';

export const documentEmailInputSchema = z
  .object({
    kind: z.enum(['estimate', 'invoice', 'credit_note', 'receipt', 'statement']),
    documentId: idSchema.describe('The payment for a receipt, and the customer for a statement'),
    recipientEmail: allowBlank(emailSchema).describe("Defaults to the customer's email"),
    ...statementQuerySchema.shape,
  })
  .meta({ id: 'DocumentEmailInput' });
export type DocumentEmailInput = z.output<typeof documentEmailInputSchema>;

export const documentEmailSchema = z
  .object({ recipientEmail: z.string() })
  .meta({ id: 'DocumentEmail' });
export type DocumentEmail = z.output<typeof documentEmailSchema>;

export const accountEmailsSchema = z
  .object({ deliveries: z.array(deliverySchema).describe('The latest 10 that belong to no job') })
  .meta({ id: 'AccountEmails' });
export type AccountEmails = z.output<typeof accountEmailsSchema>;
