import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../jobs.repository.js';
import type { LineItem } from './line-items.schemas.js';
import type { DeclinedLine, WorkSuggestions } from './work-suggestions.schemas.js';

const MAX_SUGGESTED_GROUP_COUNT = 100;

export interface DeclinedLineRow
  extends
    Omit<DeclinedLine, 'total'>,
    Pick<
      LineItem,
      'partId' | 'partNumber' | 'partCondition' | 'unitCost' | 'serviceId' | 'isOptional'
    > {
  /** Null for an untitled group, and for an addition to a group that was approved. */
  groupTitle: string | null;
  isFirstOfGroup: boolean;
  jobId: string;
  currency: string;
}

/**
 * Defines `declined_lines` and `suggested_groups` over the jobs of `jobCondition`. Excludes a group
 * when a later line has the `kind` and `description` of its first declined line, unless both groups
 * have titles that do not match. `lineCondition` limits the declined lines.
 */
export function createSuggestedGroupsSql(jobCondition: string, lineCondition: string): string {
  return `WITH vehicle_lines AS (
       SELECT line_items.*, jobs.number AS job_number, jobs.sequence_number AS job_sequence_number,
         jobs.stage, jobs.garage_id, jobs.location_id, line_groups.title, line_groups.is_optional,
         bool_and(status = 'declined') OVER (PARTITION BY group_id) AS is_group_declined,
         row_number() OVER (PARTITION BY group_id, status, is_offer_closed
           ORDER BY line_items.sequence_number) = 1 AS is_first_of_group
       FROM jobs
       JOIN line_items ON line_items.job_id = jobs.id
       JOIN line_groups ON line_groups.id = line_items.group_id
       WHERE ${jobCondition}
         AND NOT jobs.is_quote AND kind <> 'discount' AND rate_pct IS NULL
     ), declined_lines AS (
       SELECT * FROM vehicle_lines
       WHERE status = 'declined' AND NOT is_offer_closed
         AND (${lineCondition})
     ), suggested_groups AS (
       SELECT group_id FROM declined_lines AS line
       WHERE is_first_of_group AND NOT EXISTS (
         SELECT FROM vehicle_lines AS later
         WHERE (later.job_sequence_number, later.sequence_number)
             > (line.job_sequence_number, line.sequence_number)
           AND (later.stage <> 'cancelled' OR later.status = 'declined')
           AND (later.group_id <> line.group_id OR later.status <> 'declined')
           AND later.kind = line.kind AND lower(later.description) = lower(line.description)
           AND (line.title IS NULL OR later.title IS NULL
             OR lower(line.title) IN (lower(later.title), lower(later.description)))
       )
       ORDER BY job_sequence_number DESC, sequence_number
       LIMIT ${MAX_SUGGESTED_GROUP_COUNT}
     )`;
}

/**
 * Newest job first. `unitPrice` is the active service's rate, else the local part's price, else the
 * quoted price. Without `job.sequenceNumber` and `job.locationId`, it covers every job, each at its
 * own location.
 */
export function listDeclinedLines(
  client: DatabaseClient,
  locationIds: string[],
  job: Pick<JobRow, 'vehicleId'> & Partial<JobRow>,
): Promise<DeclinedLineRow[]> {
  const suggestedGroupsSql = createSuggestedGroupsSql(
    'jobs.vehicle_id = ANY (list_ownership_chain_ids($2)) AND jobs.location_id = ANY ($1)',
    '$3::integer IS NULL OR job_sequence_number < $3',
  );
  return client.queryRows(
    `${suggestedGroupsSql}
     SELECT line.id, line.kind, line.description, line.qty, line.job_number,
       line.taxable AND services.taxable IS NOT false AS taxable,
       line.job_id, line.service_id, line.group_id, line.is_first_of_group, line.is_optional,
       CASE WHEN line.is_group_declined THEN line.title END AS group_title,
       local_part.id AS part_id, line.rate_pct, line.max_amount, line.part_number,
       line.part_condition, coalesce(nullif(local_part.cost, 0), line.unit_cost) AS unit_cost,
       (SELECT currency FROM garages WHERE id = line.garage_id),
       coalesce(services.labour_rate, local_part.price, line.unit_price) AS unit_price
     FROM declined_lines AS line
     JOIN suggested_groups USING (group_id)
     LEFT JOIN services ON services.id = line.service_id AND NOT services.is_archived
     LEFT JOIN parts AS quoted_part ON quoted_part.id = line.part_id
     LEFT JOIN parts AS local_part ON local_part.location_id = coalesce($4, line.location_id)
       AND lower(local_part.sku) = lower(quoted_part.sku) AND NOT local_part.is_archived
     ORDER BY line.job_sequence_number DESC, line.sequence_number`,
    [locationIds, job.vehicleId, job.sequenceNumber, job.locationId],
  );
}

/** Returns undefined when a concurrent request closed the suggestion first. */
export function closeLineSuggestions(
  client: DatabaseClient,
  lines: DeclinedLineRow[],
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow(
    `UPDATE line_items SET is_offer_closed = true
     WHERE id = ANY ($1) AND status = 'declined' AND NOT is_offer_closed
     RETURNING id`,
    [lines.map((line) => line.id)],
  );
}

/** Omits a part once the job has a line with its name. */
export function listMissingParts(
  client: DatabaseClient,
  job: JobRow,
): Promise<WorkSuggestions['missingParts']> {
  return client.queryRows(
    `SELECT DISTINCT service_part.name, service_part.sku
     FROM line_items
     JOIN services ON services.id = line_items.service_id
     CROSS JOIN jsonb_to_recordset(services.parts) AS service_part (sku text, name text)
     WHERE line_items.job_id = $1 AND line_items.status = 'draft'
       AND NOT EXISTS (
         SELECT FROM parts
         WHERE location_id = $2 AND lower(parts.sku) = lower(service_part.sku) AND NOT is_archived
       )
       AND NOT EXISTS (
         SELECT FROM line_items
         WHERE job_id = $1 AND kind = 'part' AND lower(description) = lower(service_part.name)
       )
     ORDER BY service_part.name, service_part.sku`,
    [job.id, job.locationId],
  );
}
