import { z } from 'zod';
import { createTextSchema } from '../../common/schemas.js';

const MAX_REPLY_LENGTH = 4000;

/** A JSON body can hold an ID, a status or a phone as a number. */
const scalarSchema = z
  .union([z.string(), z.number()], 'Expected a string or a number')
  .transform(String)
  .pipe(createTextSchema(200));

export const smsReceiptSchema = z.object({ id: scalarSchema, status: scalarSchema });
export type SmsReceipt = z.output<typeof smsReceiptSchema>;

/** Repairs text that PostgreSQL cannot store, because its sender would never see a rejection. */
function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .trim()
    .slice(0, MAX_REPLY_LENGTH)
    .replace(/\p{Surrogate}/gu, '\uFFFD');
}

export const smsReplySchema = z.object({
  id: scalarSchema.nullish().transform((id) => id || null),
  senderPhone: scalarSchema,
  text: z.string().transform(sanitizeText),
});
export type SmsReply = z.output<typeof smsReplySchema>;
