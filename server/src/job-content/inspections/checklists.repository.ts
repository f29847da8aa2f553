import type { DatabaseClient } from '../../common/database/database-client.js';
import { DEFAULT_ITEM_NAMES } from './inspection-rules.js';
import type { Checklist } from './inspections.schemas.js';

export function getChecklist(client: DatabaseClient, garageId: string): Promise<Checklist> {
  return client.queryRow(
    'SELECT coalesce((SELECT item_names FROM checklists WHERE garage_id = $1), $2) AS item_names',
    [garageId, DEFAULT_ITEM_NAMES],
  );
}

export function upsertChecklist(
  client: DatabaseClient,
  garageId: string,
  { itemNames }: Checklist,
): Promise<Checklist> {
  return client.queryRow(
    `INSERT INTO checklists (garage_id, item_names) VALUES ($1, $2)
     ON CONFLICT (garage_id) DO UPDATE SET item_names = $2
     RETURNING item_names`,
    [garageId, itemNames],
  );
}
