import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../jobs.repository.js';
import type { LineRow } from './line-rules.js';

/** True for the price of `partId`, the rate of `serviceId`, or any offered rate for other labour. */
export function hasListPrice(
  client: DatabaseClient,
  { garageId, locationId }: JobRow,
  line: Partial<Pick<LineRow, 'kind' | 'partId' | 'serviceId' | 'unitPrice'>>,
): Promise<boolean> {
  return client.hasRows(
    `SELECT FROM parts WHERE id = $4 AND location_id = $2 AND price = $6
     UNION ALL
     SELECT FROM services
     WHERE $3 = 'labour' AND garage_id = $1 AND labour_rate = $6
       AND coalesce(id = $5, NOT is_archived)
     LIMIT 1`,
    [garageId, locationId, line.kind, line.partId, line.serviceId, line.unitPrice],
  );
}
