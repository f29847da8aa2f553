import type { DatabaseClient } from '../common/database/database-client.js';
import type { MailAttachment, MailOptions } from '../common/senders/senders.js';

export interface Email {
  garageId: string;
  recipientEmail: string;
  /** The record that the email was composed from. */
  documentId: string;
  attachment?: MailAttachment;
}

/**
 * A condition on `notifications`. False after the customer's address changed, or after the
 * document moved to another customer, or was voided, superseded or corrected. False for an
 * email to a supplier after all its orders were cancelled.
 */
export const IS_EMAIL_CURRENT = `EXISTS (
  SELECT FROM unsent_emails
  WHERE notification_id = notifications.id
    AND (NOT is_customer_address
      OR destination = (SELECT email FROM customers WHERE id = notifications.customer_id))
    AND notifications.customer_id = ALL (
      SELECT jobs.customer_id FROM estimates JOIN jobs ON jobs.id = job_id
      WHERE estimates.id = document_id
      UNION ALL
      SELECT customer_id FROM invoices
      WHERE id IN (document_id, (SELECT invoice_id FROM credit_notes WHERE id = document_id))
      UNION ALL
      SELECT customer_id FROM payments WHERE id = document_id)
    AND NOT EXISTS (
      SELECT FROM invoices WHERE id = document_id AND voided_at > notifications.created_at)
    AND NOT EXISTS (
      SELECT FROM estimates JOIN estimates AS versions USING (job_id)
      WHERE estimates.id = document_id AND estimates.status IN ('superseded', 'withdrawn')
        AND versions.sent_at > notifications.created_at)
    AND NOT EXISTS (
      SELECT FROM payment_corrections
      WHERE payment_id = document_id AND at > notifications.created_at)
    AND (ref_type <> 'part_order' OR EXISTS (
      SELECT FROM part_orders WHERE notification_id = notifications.id AND status <> 'cancelled')))`;

export async function insertUnsentEmail(
  client: DatabaseClient,
  notificationId: string,
  { garageId, documentId, attachment }: Email,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO unsent_emails
       (notification_id, garage_id, document_id, file_name, content, is_customer_address)
     SELECT id, $2, $3, $4, $5,
       EXISTS (SELECT FROM customers WHERE id = customer_id AND email = destination)
     FROM notifications WHERE id = $1`,
    [notificationId, garageId, documentId, attachment?.fileName, attachment?.content],
  );
}

/** Without `garages.email`, `replyTo` is an admin's address, preferably that of the garage's owner. */
export async function getMailOptions(
  client: DatabaseClient,
  notificationId: string,
): Promise<MailOptions> {
  const { senderName, replyTo, fileName, content } = await client.queryRow<{
    senderName: string;
    replyTo: string | null;
    fileName: string;
    content: Buffer | null;
  }>(
    `SELECT file_name, content, name AS sender_name, coalesce(email, (
       SELECT users.email FROM staff_members JOIN users ON users.id = user_id
       WHERE staff_members.garage_id = garages.id AND staff_members.role = 'admin'
       ORDER BY user_id = owner_user_id DESC, users.email LIMIT 1)) AS reply_to
     FROM unsent_emails JOIN garages ON garages.id = garage_id
     WHERE notification_id = $1`,
    [notificationId],
  );
  const attachment = content ? { fileName, content } : undefined;
  return { senderName, replyTo: replyTo ?? undefined, attachment };
}

export async function deleteUnsentEmail(
  client: DatabaseClient,
  notificationId: string,
): Promise<void> {
  await client.executeStatement('DELETE FROM unsent_emails WHERE notification_id = $1', [
    notificationId,
  ]);
}
