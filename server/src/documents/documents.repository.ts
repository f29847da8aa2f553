import { BILLED_CUSTOMER_JSON, SELLER_JSON } from '../billing/invoices.repository.js';
import type { Invoice } from '../billing/invoices.schemas.js';
import type { DatabaseClient } from '../common/database/database-client.js';

/** The current seller, customer and settings, for a document that has no snapshot of them. */
export interface Letterhead extends Pick<
  Invoice,
  'seller' | 'customer' | 'currency' | 'timeZone' | 'customerId' | 'locationId'
> {
  logoMediaId: string | null;
  footer: string | null;
  paymentInstructions: string | null;
  paymentUrl: string | null;
}

/** Has no scope filter: the caller has already established access to both IDs. */
export function getLetterhead(
  client: DatabaseClient,
  { locationId, customerId }: Pick<Letterhead, 'locationId' | 'customerId'>,
): Promise<Letterhead> {
  return client.queryRow(
    `SELECT locations.id AS location_id, customers.id AS customer_id, locations.time_zone,
       garages.currency, garages.logo_media_id, garages.invoice_footer AS footer,
       garages.payment_instructions, garages.payment_url,
       ${SELLER_JSON} AS seller, ${BILLED_CUSTOMER_JSON} AS customer
     FROM locations JOIN garages ON garages.id = locations.garage_id, customers
     WHERE locations.id = $1 AND customers.id = $2`,
    [locationId, customerId],
  );
}

/** Has no scope filter: the caller checks access to the job. */
export function findCreditNoteJob(
  client: DatabaseClient,
  creditNoteId: string,
): Promise<{ jobId: string } | undefined> {
  return client.queryOptionalRow(
    'SELECT job_id FROM invoices WHERE id = (SELECT invoice_id FROM credit_notes WHERE id = $1)',
    [creditNoteId],
  );
}

export async function getIssuerGarageId(
  client: DatabaseClient,
  locationId: string,
): Promise<string> {
  const { garageId } = await client.queryRow<{ garageId: string }>(
    'SELECT garage_id FROM locations WHERE id = $1',
    [locationId],
  );
  return garageId;
}
