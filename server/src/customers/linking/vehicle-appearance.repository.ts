import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Vehicle } from '../vehicles/vehicles.schemas.js';

type Appearance = Pick<Vehicle, 'bodyType' | 'paintColor'>;

/**
 * Copies each appearance field of `sourceId` to the directly linked rows in which it is null or
 * equals that of `replacedValues`. Returns the changed rows.
 */
export function copyAppearance(
  client: DatabaseClient,
  sourceId: string,
  replacedValues?: Appearance,
): Promise<{ id: string }[]> {
  const newValues = `(coalesce(nullif(target.body_type, $2), source.body_type),
    coalesce(nullif(target.paint_color, $3), source.paint_color))`;
  return client.queryRows(
    `UPDATE vehicles AS target SET (body_type, paint_color) = ${newValues}
     FROM vehicles AS source
     WHERE source.id = $1
       AND target.id = ANY (list_vehicle_row_ids($1) || source.linked_vehicle_id)
       AND (target.body_type, target.paint_color) IS DISTINCT FROM ${newValues}
     RETURNING target.id`,
    [sourceId, replacedValues?.bodyType, replacedValues?.paintColor],
  );
}
