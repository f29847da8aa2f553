import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../common/pagination.js';
import { idSchema } from '../../common/schemas.js';
import { vehicleSummarySchema } from '../../customers/vehicles/vehicles.schemas.js';
import { messageSchema } from './messages.schemas.js';

export const threadQuerySchema = createPageQuerySchema(
  z.object({ isUnread: z.boolean(), lastSequenceNumber: z.int() }),
).extend({ locationId: idSchema.optional() });
export type ThreadQuery = z.output<typeof threadQuerySchema>;

const threadSchema = messageSchema
  .pick({ sender: true, staffFirstName: true, text: true, sentAt: true })
  .extend({
    id: idSchema.describe("The job's ID"),
    customerName: z.string(),
    vehicle: vehicleSummarySchema,
    unreadCount: z.number().describe("The customer's messages that staff have not read"),
  })
  .meta({ id: 'MessageThread', description: "A job's thread, with its newest message" });
export type MessageThread = z.output<typeof threadSchema>;

export const threadPageSchema = createPageSchema(threadSchema).describe(
  'Unread first, then newest first',
);

export const unreadThreadQuerySchema = threadQuerySchema.pick({ locationId: true });
export type UnreadThreadQuery = z.output<typeof unreadThreadQuerySchema>;

export const unreadThreadCountSchema = z
  .object({ threadCount: z.number() })
  .meta({ id: 'UnreadThreadCount' });
export type UnreadThreadCount = z.output<typeof unreadThreadCountSchema>;
