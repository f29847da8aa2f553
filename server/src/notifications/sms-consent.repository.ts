import type { DatabaseClient } from '../common/database/database-client.js';
import type { SmsConsent } from './sms-consent-rules.js';

/** A row of `customers LEFT JOIN users` as an `SmsConsent` object. */
export const SMS_CONSENT_JSON = `json_build_object(
  'customer', json_build_object(
    'phone', customers.phone, 'isSmsRefused', is_sms_refused,
    'isPhoneUnconfirmed', is_phone_unconfirmed),
  'account', CASE WHEN users.id IS NOT NULL THEN json_build_object(
    'phone', users.phone, 'smsOptIn', sms_opt_in, 'isPhoneConfirmed', is_phone_confirmed) END,
  'blockedPhones', ARRAY(SELECT phone FROM sms_blocks WHERE phone IN (customers.phone, users.phone)))`;

export async function findSmsConsent(
  client: DatabaseClient,
  customerId: string,
  userId: string | null,
): Promise<SmsConsent | undefined> {
  const row = await client.queryOptionalRow<{ consent: SmsConsent }>(
    `SELECT ${SMS_CONSENT_JSON} AS consent
     FROM customers
     LEFT JOIN users ON users.id = $2
     WHERE customers.id = $1`,
    [customerId, userId],
  );
  return row?.consent;
}
