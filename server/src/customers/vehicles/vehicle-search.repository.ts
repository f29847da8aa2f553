import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { normalizeSearchText } from '../../common/search-text.js';
import { createSearchPatterns } from '../search/search-rules.js';
import { VIN_OR_WORD_MATCHES } from '../search/search.repository.js';
import type { VehicleMatch, VehicleModel, VehicleSearch } from './vehicle-search.schemas.js';
import { VEHICLE_SUMMARY_JSON } from './vehicles.repository.js';

/** Bounds the time of `listVehicleModels`. A sample of this size has every common model. */
const MAX_SAMPLE_SIZE = 5000;
const MAX_MODEL_COUNT = 500;

export function searchVehicles(
  client: DatabaseClient,
  garageId: string,
  { search = [], plate, cursor, limit }: VehicleSearch,
): Promise<(VehicleMatch & { searchText: string })[]> {
  const pageOrder = 'ORDER BY vehicles.search_text, vehicles.id LIMIT $rowLimit';
  const selectCandidates = `SELECT id FROM vehicles
    WHERE garage_id = $garageId AND ($plateText::text IS NULL OR search_text = $plateText)
      AND ($cursorText::text IS NULL OR (search_text, id) > ($cursorText, $cursorId))`;
  const sql = `WITH matches AS (
      (${selectCandidates} AND search_text LIKE $platePattern ${pageOrder})
      UNION
      (${selectCandidates} AND id IN (SELECT id FROM (${VIN_OR_WORD_MATCHES}) AS others) ${pageOrder})
    )
    SELECT vehicles.id, vehicles.search_text, ${VEHICLE_SUMMARY_JSON} AS vehicle,
      customers.id AS customer_id, customers.name AS customer_name,
      vehicles.is_archived OR customers.is_archived AS is_archived
    FROM matches
    JOIN vehicles USING (id)
    JOIN customers ON customers.id = vehicles.garage_customer_id
    ${pageOrder}`;
  return client.queryRows(
    ...bindParameters(sql, {
      ...createSearchPatterns(search),
      garageId,
      plateText: plate && normalizeSearchText(plate),
      cursorText: cursor?.searchText,
      cursorId: cursor?.id,
      rowLimit: limit + 1,
    }),
  );
}

/** The most frequent first. */
export function listVehicleModels(
  client: DatabaseClient,
  garageId: string,
): Promise<VehicleModel[]> {
  return client.queryRows(
    `SELECT make, model
     FROM (SELECT make, model FROM vehicles WHERE garage_id = $1 ORDER BY id LIMIT $2) AS sample
     GROUP BY make, model
     ORDER BY count(*) DESC, make, model
     LIMIT $3`,
    [garageId, MAX_SAMPLE_SIZE, MAX_MODEL_COUNT],
  );
}
