import type { DatabaseClient } from '../../common/database/database-client.js';
import { createPage, type Page } from '../../common/pagination.js';
import { returnSentLinesToDraft } from '../work/line-items.repository.js';
import { EMBEDDED_ESTIMATE_COUNT, type EstimateQuery } from './estimate-versions.schemas.js';
import type { Estimate, PricedWork } from './estimates.schemas.js';

const COLUMNS_WITHOUT_LINES = `id, job_id, version, status, tax_rate_pct, taxes, is_tax_inclusive,
  is_tax_exempt, subtotal, tax, total, previously_approved_total, note, is_notified, sent_at,
  sent_by_name, responded_at, responded_by_name, response_channel, partial_approval,
  total - previously_approved_total AS additional_total`;
const ESTIMATE_COLUMNS = `${COLUMNS_WITHOUT_LINES}, groups, lines`;

type NewEstimate = PricedWork & Pick<Estimate, 'jobId' | 'note' | 'sentByName' | 'isNotified'>;

async function endPendingEstimate(
  client: DatabaseClient,
  jobId: string,
  status: 'superseded' | 'withdrawn',
): Promise<void> {
  await client.executeStatement(
    `UPDATE estimates SET status = $2 WHERE job_id = $1 AND status = 'sent'`,
    [jobId, status],
  );
}

/** Stores the job's next version with status `sent`. It supersedes a pending version. */
export async function insertEstimate(
  client: DatabaseClient,
  estimate: NewEstimate,
  now: Date,
): Promise<Estimate> {
  await endPendingEstimate(client, estimate.jobId, 'superseded');
  return client.queryRow(
    `INSERT INTO estimates (job_id, groups, lines, tax_rate_pct, subtotal, tax, total,
       previously_approved_total, note, sent_by_name, is_notified, sent_at, taxes, is_tax_inclusive,
       is_tax_exempt, status, version)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, 'sent',
       (SELECT count(*) + 1 FROM estimates WHERE job_id = $1))
     RETURNING ${ESTIMATE_COLUMNS}`,
    [
      estimate.jobId,
      JSON.stringify(estimate.groups),
      JSON.stringify(estimate.lines),
      estimate.taxRatePct,
      estimate.subtotal,
      estimate.tax,
      estimate.total,
      estimate.previouslyApprovedTotal,
      estimate.note,
      estimate.sentByName,
      estimate.isNotified,
      now,
      JSON.stringify(estimate.taxes),
      estimate.isTaxInclusive,
      estimate.isTaxExempt,
    ],
  );
}

/** Inserts the answers of the rows `estimate` on the date of `instantSql`, except those of quotes. */
function createAnswerInsertSql(instantSql: string): string {
  return `INSERT INTO estimate_answers (estimate_id, location_id, date, quoted_total, approved_total)
    SELECT estimate.id, location_id, to_local_time(locations.time_zone, ${instantSql})::date,
      greatest(additional_total, 0),
      CASE status WHEN 'declined' THEN 0
        ELSE greatest(least((partial_approval -> 'additionalTotal')::numeric, additional_total), 0)
      END
    FROM estimate JOIN jobs ON jobs.id = job_id JOIN locations ON locations.id = location_id
    WHERE NOT jobs.is_quote`;
}

/** Adds the answers of a checked-in quote to the sales report, on the date of its check-in. */
export async function insertQuoteAnswers(client: DatabaseClient, jobId: string): Promise<void> {
  await client.executeStatement(
    `WITH estimate AS (
       SELECT ${ESTIMATE_COLUMNS} FROM estimates WHERE job_id = $1 AND responded_at IS NOT NULL
     )
     ${createAnswerInsertSql('jobs.created_at')}`,
    [jobId],
  );
}

/** Also stores the answer's date and totals in `estimate_answers`, which the sales report reads. */
export function storeEstimateResponse(
  client: DatabaseClient,
  estimateId: string,
  response: Pick<Estimate, 'status' | 'responseChannel' | 'respondedByName' | 'partialApproval'>,
  now: Date,
): Promise<Estimate> {
  return client.queryRow(
    `WITH estimate AS (
       UPDATE estimates SET status = $2, response_channel = $3, responded_by_name = $4,
         responded_at = $5, partial_approval = $6
       WHERE id = $1
       RETURNING ${ESTIMATE_COLUMNS}
     ), answer AS (
       ${createAnswerInsertSql('responded_at')}
     )
     SELECT * FROM estimate`,
    [
      estimateId,
      response.status,
      response.responseChannel,
      response.respondedByName,
      now,
      response.partialApproval,
    ],
  );
}

/** Sets `status` on the job's pending version, if any, and resets its lines to `draft`. */
export async function retractPendingEstimate(
  client: DatabaseClient,
  jobId: string,
  status: 'superseded' | 'withdrawn',
): Promise<void> {
  await endPendingEstimate(client, jobId, status);
  await returnSentLinesToDraft(client, jobId);
}

/**
 * Also clears the version's answer, which names its author. Its row of `estimate_answers` remains,
 * so that the sales report of a past period does not change.
 */
export async function withdrawEstimate(client: DatabaseClient, estimateId: string): Promise<void> {
  await client.executeStatement(
    `UPDATE estimates SET status = 'withdrawn', partial_approval = NULL, response_channel = NULL,
       responded_by_name = NULL, responded_at = NULL
     WHERE id = $1`,
    [estimateId],
  );
}

/** Sets `note` to null in every version of the locked `jobId`. Returns the distinct previous notes. */
export async function clearEstimateNotes(client: DatabaseClient, jobId: string): Promise<string[]> {
  const versions = await client.queryRows<{ note: string }>(
    'SELECT note FROM estimates WHERE job_id = $1 AND note IS NOT NULL ORDER BY version',
    [jobId],
  );
  await client.executeStatement(
    'UPDATE estimates SET note = NULL WHERE job_id = $1 AND note IS NOT NULL',
    [jobId],
  );
  return [...new Set(versions.map(({ note }) => note))];
}

/** Has no scope filter: the caller checks access to the estimate's job. */
export function findEstimate(
  client: DatabaseClient,
  estimateId: string,
): Promise<Estimate | undefined> {
  return client.queryOptionalRow(`SELECT ${ESTIMATE_COLUMNS} FROM estimates WHERE id = $1`, [
    estimateId,
  ]);
}

/**
 * The versions of a `jobs` row. `groups` and `lines` are empty in a superseded or withdrawn version
 * that is older than the embedded ones, because no rule or response reads them.
 */
export const SELECT_JOB_ESTIMATES = `SELECT ${COLUMNS_WITHOUT_LINES},
    CASE WHEN is_obsolete THEN '[]' ELSE groups END AS groups,
    CASE WHEN is_obsolete THEN '[]' ELSE lines END AS lines
  FROM (
    SELECT *, status IN ('superseded', 'withdrawn')
      AND row_number() OVER (ORDER BY version DESC) > ${EMBEDDED_ESTIMATE_COUNT} AS is_obsolete
    FROM estimates WHERE job_id = jobs.id
  ) AS estimates`;

/** Returns the IDs of the lines in any version of `jobId`. */
export async function listSentLineIds(client: DatabaseClient, jobId: string): Promise<string[]> {
  const lines = await client.queryRows<{ id: string }>(
    `SELECT DISTINCT line ->> 'id' AS id FROM estimates, jsonb_array_elements(lines) AS line
     WHERE job_id = $1`,
    [jobId],
  );
  return lines.map(({ id }) => id);
}

/** Newest first. */
export async function getEstimatePage(
  client: DatabaseClient,
  jobId: string,
  { version, cursor, limit }: EstimateQuery,
): Promise<Page<Estimate>> {
  const rows = await client.queryRows<Estimate>(
    `SELECT ${ESTIMATE_COLUMNS} FROM estimates
     WHERE job_id = $1 AND ($2::int IS NULL OR version = $2) AND ($3::int IS NULL OR version < $3)
     ORDER BY version DESC
     LIMIT $4`,
    [jobId, version, cursor, limit + 1],
  );
  return createPage(rows, limit, (row) => row.version);
}
