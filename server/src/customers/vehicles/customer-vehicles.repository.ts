import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { CustomerVehicleQuery } from './customer-vehicles.schemas.js';
import { VEHICLE_COLUMNS } from './vehicles.repository.js';
import type { Vehicle } from './vehicles.schemas.js';

/** Decomposition separates the accents, which the pattern then removes with the punctuation. */
const SEARCHABLE_TEXT = `search_text || '|' || regexp_replace(
  lower(normalize(concat_ws('|', vin, make, model), NFKD)), '[^a-z0-9|]', '', 'g')`;

/** Ordered by plate, with the archived vehicles last. */
export async function getCustomerVehiclePage(
  client: DatabaseClient,
  customerId: string,
  { search, isArchived, vehicleId, cursor, limit }: CustomerVehicleQuery,
): Promise<Page<Vehicle>> {
  const sql = `SELECT ${VEHICLE_COLUMNS} FROM vehicles
    WHERE garage_customer_id = $customerId
      AND ($vehicleId::uuid IS NULL OR id = $vehicleId)
      AND ($isArchived::boolean IS NULL OR is_archived = $isArchived)
      AND ($patterns::text[] IS NULL OR ${SEARCHABLE_TEXT} LIKE ALL ($patterns))
      AND ($cursorId::uuid IS NULL
        OR (is_archived, plate, id) > ($isCursorArchived, $cursorPlate, $cursorId))
    ORDER BY is_archived, plate, id
    LIMIT $rowLimit`;
  const rows = await client.queryRows<Vehicle>(
    ...bindParameters(sql, {
      customerId,
      vehicleId,
      isArchived,
      patterns: search?.map((word) => `%${word}%`),
      isCursorArchived: cursor?.isArchived,
      cursorPlate: cursor?.plate,
      cursorId: cursor?.id,
      rowLimit: limit + 1,
    }),
  );
  return createPage(rows, limit, (row) => ({
    isArchived: row.isArchived,
    plate: row.plate,
    id: row.id,
  }));
}

export function countCustomerVehicles(
  client: DatabaseClient,
  customerId: string,
): Promise<{ vehicleCount: number; activeVehicleCount: number }> {
  return client.queryRow(
    `SELECT count(*)::int AS vehicle_count,
       count(*) FILTER (WHERE NOT is_archived)::int AS active_vehicle_count
     FROM vehicles WHERE garage_customer_id = $1`,
    [customerId],
  );
}
