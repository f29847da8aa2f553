import { subHours } from 'date-fns';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { listSenderGarageIds } from '../../notifications/callbacks/sms-attempts.repository.js';
import { createPhoneBlockedSql } from '../../notifications/callbacks/sms-blocks.repository.js';
import {
  listCandidatePhones,
  type RecentSms,
  REPLY_WINDOW_HOURS,
  type ReplyJob,
  selectReplyJob,
  selectSenderPhone,
} from './sms-reply-rules.js';

/** Converts `sender` to E.164. Returns null for a name, a short code or an ambiguous number. */
export async function resolveSenderPhone(
  client: DatabaseClient,
  sender: string,
): Promise<string | null> {
  if (sender.startsWith('+')) {
    return listCandidatePhones(sender, [])[0] ?? null;
  }
  const { countryCodes } = await client.queryRow<{ countryCodes: string[] }>(
    'SELECT ARRAY(SELECT DISTINCT country_code FROM locations) AS country_codes',
  );
  const candidatePhones = listCandidatePhones(sender, countryCodes);
  const { knownPhones } = await client.queryRow<{ knownPhones: string[] }>(
    `SELECT ARRAY(
       SELECT candidate FROM unnest($1::text[]) AS candidate
       WHERE EXISTS (SELECT FROM notifications WHERE channel = 'sms' AND destination = candidate)
         OR ${createPhoneBlockedSql('candidate')}
     ) AS known_phones`,
    [candidatePhones],
  );
  return selectSenderPhone(candidatePhones, knownPhones);
}

/** Returns the job whose thread receives a reply from `phone` at `now`. */
export async function findReplyJob(
  client: DatabaseClient,
  phone: string,
  now: Date,
): Promise<ReplyJob | null> {
  const cutoff = subHours(now, REPLY_WINDOW_HOURS);
  const sentSms = await client.queryRows<RecentSms>(
    `SELECT coalesce(customers.garage_id, bookings.garage_id) AS garage_id, (
       SELECT json_build_object(
         'id', jobs.id, 'garageId', jobs.garage_id, 'locationId', jobs.location_id)
       FROM jobs JOIN garages ON garages.id = jobs.garage_id
       WHERE jobs.id = ref_id AND jobs.customer_id = customers.id AND garages.closed_at IS NULL
         AND ((customers.phone = $1 AND NOT customers.is_phone_unconfirmed)
           OR (users.phone = $1 AND users.is_phone_confirmed))
     ) AS job
     FROM notifications
     LEFT JOIN customers ON customers.id = notifications.customer_id
     LEFT JOIN users ON users.id = customers.linked_user_id
     LEFT JOIN bookings ON bookings.id = ref_id
     WHERE channel = 'sms' AND destination = $1 AND notifications.status = 'sent' AND sent_at > $2
     ORDER BY notifications.sequence_number DESC`,
    [phone, cutoff],
  );
  const garageIds = await listSenderGarageIds(client, phone, cutoff);
  return selectReplyJob([...sentSms, ...garageIds.map((garageId) => ({ garageId, job: null }))]);
}

/** A block of `phone` changes the `unreachableReason` of every garage's customer who has it. */
export async function publishCustomerChanges(client: DatabaseClient, phone: string): Promise<void> {
  const customers = await client.queryRows<{ id: string; garageId: string }>(
    'SELECT id, garage_id FROM customers WHERE phone = $1',
    [phone],
  );
  for (const { id, garageId } of customers) {
    await publishChange(client, 'customer', id, [garageId]);
  }
}
