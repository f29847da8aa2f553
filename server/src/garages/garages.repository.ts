import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError } from '../common/errors/api-error.js';
import type { Garage, GarageUpdate } from './garages.schemas.js';

export type GarageRow = Omit<Garage, 'locations' | 'logo' | 'nextInvoiceNumber'> & {
  logoMediaId: string | null;
};

const SELECT_GARAGE = 'SELECT * FROM garages WHERE id = $1 AND id = $2';

export function insertGarage(
  client: DatabaseClient,
  ownerUserId: string,
  input: Pick<Garage, 'name' | 'currency' | 'taxRatePct'> & GarageUpdate,
): Promise<GarageRow> {
  return client.queryRow(
    `INSERT INTO garages (owner_user_id, name, currency, tax_rate_pct, tax_name, is_tax_inclusive,
       signed_up_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING *`,
    [
      ownerUserId,
      input.name,
      input.currency,
      input.taxRatePct,
      input.taxName ?? 'Tax',
      input.isTaxInclusive ?? false,
      client.clock.getCurrentTime(),
    ],
  );
}

export function findGarage(
  client: DatabaseClient,
  staff: Staff,
  garageId: string,
): Promise<GarageRow | undefined> {
  return client.queryOptionalRow(SELECT_GARAGE, [garageId, staff.garageId]);
}

export async function getGarageCurrency(client: DatabaseClient, garageId: string): Promise<string> {
  const { currency } = await client.queryRow<{ currency: string }>(
    'SELECT currency FROM garages WHERE id = $1',
    [garageId],
  );
  return currency;
}

export function lockGarage(
  client: DatabaseClient,
  staff: Staff,
  garageId: string,
): Promise<GarageRow | undefined> {
  return client.queryOptionalRow(`${SELECT_GARAGE} FOR NO KEY UPDATE`, [garageId, staff.garageId]);
}

/** Blocks `lockGarage` until commit, so `closed_at` and the pricing settings cannot change. */
export async function lockOpenGarage(client: DatabaseClient, garageId: string): Promise<void> {
  const rowCount = await client.executeStatement(
    'SELECT FROM garages WHERE id = $1 AND closed_at IS NULL FOR SHARE',
    [garageId],
  );
  if (rowCount === 0) {
    throw new ApiError('GARAGE_CLOSED', `garageId ${garageId} is closed`);
  }
}

export function updateGarage(client: DatabaseClient, garage: GarageRow): Promise<GarageRow> {
  return client.queryRow(
    `UPDATE garages
     SET name = $2, currency = $3, tax_rate_pct = $4, tax_id = $5, payment_terms_days = $6,
       logo_media_id = $7, tax_name = $8, is_tax_inclusive = $9, automatic_fees = $10,
       invoice_title = $11, invoice_footer = $12, payment_instructions = $13, payment_url = $14,
       email = $15, markup_pct = $16, can_mechanics_bill = $17,
       sms_stages = $18,
       should_text_service_reminders = $19
     WHERE id = $1
     RETURNING *`,
    [
      garage.id,
      garage.name,
      garage.currency,
      garage.taxRatePct,
      garage.taxId,
      garage.paymentTermsDays,
      garage.logoMediaId,
      garage.taxName,
      garage.isTaxInclusive,
      JSON.stringify(garage.automaticFees),
      garage.invoiceTitle,
      garage.invoiceFooter,
      garage.paymentInstructions,
      garage.paymentUrl,
      garage.email,
      garage.markupPct,
      garage.canMechanicsBill,
      garage.smsStages,
      garage.shouldTextServiceReminders,
    ],
  );
}

export async function getHighestInvoiceNumber(
  client: DatabaseClient,
  garageId: string,
): Promise<number> {
  const { sequenceNumber } = await client.queryRow<{ sequenceNumber: number }>(
    'SELECT coalesce(max(sequence_number), 0) AS sequence_number FROM invoices WHERE garage_id = $1',
    [garageId],
  );
  return sequenceNumber;
}

export function hasPayments(client: DatabaseClient, garageId: string): Promise<boolean> {
  return client.hasRows(
    `SELECT FROM locations
     CROSS JOIN LATERAL (SELECT FROM payments WHERE location_id = locations.id ORDER BY date LIMIT 1) AS payment
     WHERE garage_id = $1`,
    [garageId],
  );
}

export function hasEstimates(client: DatabaseClient, garageId: string): Promise<boolean> {
  // LATERAL and ORDER BY keep the planner from scanning the estimates and jobs of other garages.
  return client.hasRows(
    `SELECT jobs.id FROM jobs
     CROSS JOIN LATERAL (SELECT FROM estimates WHERE job_id = jobs.id LIMIT 1) AS estimate
     WHERE garage_id = $1
     ORDER BY sequence_number DESC
     LIMIT 1`,
    [garageId],
  );
}

export async function markGarageClosed(
  client: DatabaseClient,
  garageId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement('UPDATE garages SET closed_at = $2 WHERE id = $1', [garageId, now]);
}
