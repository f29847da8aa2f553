import { z } from 'zod';
import { createPageQuerySchema } from '../common/pagination.js';
import { idSchema, instantSchema } from '../common/schemas.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.string(),
    refType: z
      .enum(['owner_job', 'garage_job', 'owner_booking', 'garage_booking', 'owner_vehicle'])
      .describe('The screen that refId opens'),
    refId: idSchema,
    title: z.string(),
    text: z.string(),
    read: z.boolean(),
    sentAt: instantSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const notificationQuerySchema = createPageQuerySchema(z.int()).extend({
  refId: idSchema.optional(),
});
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const readReceiptSchema = z.object({
  refId: idSchema.optional().describe('When absent, every notification is marked read'),
});
export type ReadReceipt = z.output<typeof readReceiptSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.output<typeof unreadCountSchema>;

const receiptStatusSchema = z.enum(['delivered', 'undelivered']);
export type ReceiptStatus = z.output<typeof receiptStatusSchema>;

/** A push, SMS or email to a customer, as staff see it. */
export const deliverySchema = z
  .object({
    id: idSchema,
    channel: z.enum(['push', 'sms', 'email']),
    recipientEmail: z.string().nullable(),
    title: z.string(),
    text: z.string(),
    status: z.enum(['pending', 'sent', 'failed']),
    failureReason: z
      .enum([
        'gateway_error',
        'daily_limit',
        'server_limit',
        'premium_number',
        'country_not_allowed',
        'phone_blocked',
        'superseded',
      ])
      .nullable(),
    receiptStatus: receiptStatusSchema
      .nullable()
      .describe('Null until the gateway reports on an SMS'),
    canResend: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.output<typeof deliverySchema>;

export const unreachableReasonSchema = z
  .enum(['no_phone', 'landline', 'sms_refused', 'sms_blocked', 'phone_unconfirmed', 'sms_failed'])
  .meta({ id: 'UnreachableReason' })
  .nullable()
  .describe('Null when the customer receives updates in the app or by SMS');
export type UnreachableReason = NonNullable<z.output<typeof unreachableReasonSchema>>;
