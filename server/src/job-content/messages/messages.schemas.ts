import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../common/pagination.js';
import { idSchema, instantSchema, noteSchema } from '../../common/schemas.js';

const partySchema = z.enum(['staff', 'customer']).meta({ id: 'ThreadParty' });
export type ThreadParty = z.output<typeof partySchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    sender: partySchema,
    staffFirstName: z.string().nullable().describe('Null when the sender is the customer'),
    text: z.string(),
    sentAt: instantSchema,
    isRead: z.boolean().describe('Whether the other party has read the message'),
    isUndelivered: z.boolean().describe('True when neither the app nor an SMS could announce it'),
    isSms: z.boolean().describe('True when the customer sent it as an SMS reply'),
    isStaffOnly: z
      .boolean()
      .describe('True when it predates a change of the customer or their phone'),
  })
  .meta({ id: 'ThreadMessage' });
export type ThreadMessage = z.output<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).describe('Newest first');

export const messageQuerySchema = createPageQuerySchema(z.int());
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const messageInputSchema = z.object({ text: noteSchema }).meta({ id: 'MessageInput' });
export type MessageInput = z.output<typeof messageInputSchema>;

export const messageReceiptSchema = z
  .object({ lastMessageId: idSchema.describe('Messages after this one stay unread') })
  .meta({ id: 'MessageReceipt' });
export type MessageReceipt = z.output<typeof messageReceiptSchema>;
