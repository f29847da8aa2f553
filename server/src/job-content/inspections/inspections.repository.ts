import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Inspection, InspectionResult } from './inspections.schemas.js';

const SELECT_INSPECTIONS = `
  SELECT id AS job_id, is_open,
    (SELECT shared_at FROM shared_inspections WHERE job_id = jobs.id),
    (SELECT coalesce(json_agg(json_build_object(
       'name', name, 'rating', rating, 'note', note, 'lineItemId', line_item_id
     ) ORDER BY sequence_number), '[]')
     FROM inspection_items WHERE job_id = jobs.id) AS items
  FROM jobs`;

/** Has no scope filter: the caller has already established access to `jobId`. */
export function getInspection(client: DatabaseClient, jobId: string): Promise<Inspection> {
  return client.queryRow(`${SELECT_INSPECTIONS} WHERE id = $1`, [jobId]);
}

export function listInspections(client: DatabaseClient, jobIds: string[]): Promise<Inspection[]> {
  return client.queryRows(`${SELECT_INSPECTIONS} WHERE id = ANY ($1)`, [jobIds]);
}

/** Skips the names that the job already has. Returns the number of inserted items. */
export function insertInspectionItems(
  client: DatabaseClient,
  jobId: string,
  itemNames: string[],
): Promise<number> {
  return client.executeStatement(
    `INSERT INTO inspection_items (job_id, name) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING`,
    [jobId, itemNames],
  );
}

export async function updateInspectionItem(
  client: DatabaseClient,
  jobId: string,
  { name, rating, note }: InspectionResult,
): Promise<void> {
  await client.executeStatement(
    `UPDATE inspection_items
     SET rating = coalesce($3, rating), note = CASE WHEN $4 THEN $5 ELSE note END
     WHERE job_id = $1 AND name = $2`,
    [jobId, name, rating, note !== undefined, note],
  );
}

export async function markUnratedItemsGood(
  client: DatabaseClient,
  jobId: string,
  itemNames: string[],
): Promise<void> {
  await client.executeStatement(
    `UPDATE inspection_items SET rating = 'good'
     WHERE job_id = $1 AND name = ANY ($2) AND rating IS NULL`,
    [jobId, itemNames],
  );
}

export async function linkLineItem(
  client: DatabaseClient,
  jobId: string,
  itemName: string,
  lineItemId: string,
): Promise<void> {
  await client.executeStatement(
    'UPDATE inspection_items SET line_item_id = $3 WHERE job_id = $1 AND name = $2',
    [jobId, itemName, lineItemId],
  );
}

export async function markInspectionShared(
  client: DatabaseClient,
  jobId: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    'INSERT INTO shared_inspections (job_id, shared_at) VALUES ($1, $2)',
    [jobId, now],
  );
}
