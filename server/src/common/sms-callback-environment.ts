import { z } from 'zod';

function createStatusListSchema(defaultList: string): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default(defaultList)
    .transform((list) => list.split(','))
    .pipe(z.array(z.string().trim().toLowerCase().min(1)));
}

const fieldPathSchema = z.string().trim().min(1);

export const smsCallbackEnvironmentSchema = z.object({
  SMS_CALLBACK_SECRET: z
    .string()
    .regex(/^[\w-]{32,}$/, 'Expected at least 32 letters, digits, hyphens or underscores')
    .optional(),
  SMS_RECEIPT_ID_FIELD: fieldPathSchema.default('id'),
  SMS_RECEIPT_STATUS_FIELD: fieldPathSchema.default('status'),
  SMS_DELIVERED_STATUSES: createStatusListSchema('delivered'),
  SMS_UNDELIVERED_STATUSES: createStatusListSchema('undelivered,failed,rejected,expired'),
  SMS_REPLY_ID_FIELD: fieldPathSchema.default('id'),
  SMS_REPLY_PHONE_FIELD: fieldPathSchema.default('senderPhone'),
  SMS_REPLY_TEXT_FIELD: fieldPathSchema.default('text'),
});

/** A field is a query or form parameter's name, or a dotted path into a JSON body. */
export interface SmsCallbackConfig {
  /** Undefined disables both callbacks. */
  secret: string | undefined;
  receiptFields: { id: string; status: string };
  replyFields: { id: string; senderPhone: string; text: string };
  deliveredStatuses: string[];
  undeliveredStatuses: string[];
}

export function createSmsCallbackConfig(
  environment: z.output<typeof smsCallbackEnvironmentSchema>,
): SmsCallbackConfig {
  return {
    secret: environment.SMS_CALLBACK_SECRET,
    receiptFields: {
      id: environment.SMS_RECEIPT_ID_FIELD,
      status: environment.SMS_RECEIPT_STATUS_FIELD,
    },
    replyFields: {
      id: environment.SMS_REPLY_ID_FIELD,
      senderPhone: environment.SMS_REPLY_PHONE_FIELD,
      text: environment.SMS_REPLY_TEXT_FIELD,
    },
    deliveredStatuses: environment.SMS_DELIVERED_STATUSES,
    undeliveredStatuses: environment.SMS_UNDELIVERED_STATUSES,
  };
}
