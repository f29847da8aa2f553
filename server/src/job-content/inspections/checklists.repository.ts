import type { DatabaseClient } from '../../common/database/database-client.js';
import { localizeSpelling } from '../../common/spelling.js';
import { DEFAULT_ITEM_NAMES } from './inspection-rules.js';
import type { Checklist } from './inspections.schemas.js';

/** The default checklist has the spelling of the garage's first location. */
export async function getChecklist(client: DatabaseClient, garageId: string): Promise<Checklist> {
  const { itemNames, countryCode } = await client.queryRow<{
    itemNames: string[] | null;
    countryCode: string;
  }>(
    `SELECT (SELECT item_names FROM checklists WHERE garage_id = $1) AS item_names, country_code
     FROM locations WHERE garage_id = $1 ORDER BY sequence_number LIMIT 1`,
    [garageId],
  );
  return {
    itemNames: itemNames ?? DEFAULT_ITEM_NAMES.map((name) => localizeSpelling(name, countryCode)),
  };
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
