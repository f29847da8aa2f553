import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import type { Garage, GarageInput } from './garages.schemas.js';

type GarageRow = Omit<Garage, 'locations'>;

export function insertGarage(
  client: DatabaseClient,
  ownerUserId: string,
  input: GarageInput,
): Promise<GarageRow> {
  return client.queryRow(
    `INSERT INTO garages (owner_user_id, name, currency, tax_rate_pct)
     VALUES ($1, $2, $3, $4)
     RETURNING *`,
    [ownerUserId, input.name, input.currency, input.taxRatePct],
  );
}

export function findGarage(
  client: DatabaseClient,
  staff: Staff,
  garageId: string,
): Promise<GarageRow | undefined> {
  return client.queryOptionalRow('SELECT * FROM garages WHERE id = $1 AND id = $2', [
    garageId,
    staff.garageId,
  ]);
}
