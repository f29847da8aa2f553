import type { DatabaseClient } from '../../common/database/database-client.js';
import { createSearchPatterns } from '../../common/search-text.js';
import type { VehicleMatch, VehicleSearch } from './vehicle-search.schemas.js';
import { VEHICLE_SUMMARY_JSON } from './vehicles.repository.js';

export function searchVehicles(
  client: DatabaseClient,
  garageId: string,
  { search = '', cursor, limit }: VehicleSearch,
): Promise<(VehicleMatch & { searchText: string })[]> {
  return client.queryRows(
    `WITH matches AS (
       SELECT id FROM vehicles
       WHERE garage_id = $1 AND search_text LIKE $2
         AND ($3::text IS NULL OR (search_text, id) > ($3, $4))
       ORDER BY search_text, id LIMIT $5
     )
     SELECT vehicles.id, vehicles.search_text, ${VEHICLE_SUMMARY_JSON} AS vehicle,
       customers.id AS customer_id, customers.name AS customer_name
     FROM matches
     JOIN vehicles USING (id)
     JOIN customers ON customers.id = vehicles.garage_customer_id
     ORDER BY vehicles.search_text, vehicles.id`,
    [garageId, createSearchPatterns(search).plate, cursor?.searchText, cursor?.id, limit + 1],
  );
}
