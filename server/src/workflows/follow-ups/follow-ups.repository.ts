import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { requireFound } from '../../common/errors/api-error.js';
import {
  IS_MODEL_AMBIGUOUS,
  VEHICLE_SUMMARY_JSON,
} from '../../customers/vehicles/vehicles.repository.js';
import { JOB_VEHICLE_JSON } from '../../jobs/job-views.repository.js';
import { JOB_OWNER_ID } from '../../jobs/jobs.repository.js';
import { createPhoneBlockedSql } from '../../notifications/callbacks/sms-blocks.repository.js';
import { SMS_CONSENT_JSON } from '../../notifications/sms-consent.repository.js';
import { FOLLOW_UP_SOURCES, type FollowUpSource } from './follow-up-sources.repository.js';
import type { FollowUpQuery, FollowUpRow } from './follow-ups.schemas.js';

/** A follow-up expires this long after its date or its snooze, except for an invoice. */
const MAX_AGE_DAYS = 180;
const DONE_RETENTION_DAYS = 30;
/** A service that is overdue by more than this gets no automatic text. */
const MAX_AUTOMATIC_TEXT_DELAY_DAYS = 7;

interface ListScope {
  locationIds: string[];
  now: Date;
}

const WITH_SCOPE = `WITH scope AS MATERIALIZED (
  SELECT id, time_zone, today, is_location_bookable(id) AS is_bookable,
    least(today - ${MAX_AGE_DAYS}, (
      SELECT min(source_date) FROM follow_up_states
      WHERE location_id = locations.id AND status = 'snoozed'
        AND status_date >= today - ${MAX_AGE_DAYS}
    )) - 1 AS scan_start_date
  FROM locations, CAST(to_local_time(time_zone, $now::timestamptz) AS date) AS today
  WHERE id = ANY ($locationIds))`;

const STATUS = `CASE WHEN state.status = 'done' OR state.status_date > scope.today
  THEN state.status ELSE 'open' END`;

const IS_DISMISSED = `${STATUS} <> 'open' AND entry.id = ANY (ARRAY(
  SELECT source_id FROM follow_up_states
  WHERE location_id = scope.id AND status IN ('snoozed', 'done')
    AND status_date >= scope.today - ${DONE_RETENTION_DAYS}))`;

/** Distinguishes the messages about several reminders of one job. */
const IS_ENTRY_MESSAGE = 'coalesce(follow_up_id, entry.id) = entry.id';

function createOpenCondition({ kind }: FollowUpSource): string {
  const isExpired = `greatest(entry.sort_key::date, state.status_date) < scope.today - ${MAX_AGE_DAYS}`;
  const isOpen = `${STATUS} NOT IN ('snoozed', 'done')`;
  return kind === 'overdue_invoice' ? isOpen : `${isOpen} AND NOT ${isExpired}`;
}

/** Reads up to `$rowLimit` rows per location: `location_id = ANY` cannot use the index order. */
function createEntriesSql(source: FollowUpSource, condition: string, columns = 'page.*'): string {
  return `SELECT ${columns} FROM scope, LATERAL (
    SELECT entry.*, ${STATUS} AS status, state.status_date, scope.time_zone
    FROM (${source.sql}) AS entry
    -- LIMIT 1 prevents a hash join, which would lose the order of entry.
    LEFT JOIN LATERAL (SELECT * FROM follow_up_states WHERE source_id = entry.id LIMIT 1) AS state
      ON state.source_date IS NOT DISTINCT FROM entry.date
    WHERE ${condition}
    ORDER BY entry.sort_key, entry.id LIMIT $rowLimit
  ) AS page`;
}

/** Supplies the columns of `jobs` that `createFollowUpsSql` reads. */
const JOIN_IMPORTED_SERVICE = `JOIN (
  SELECT imported_services.id, location_id, vehicle_id, garage_id,
    garage_customer_id AS customer_id, '' AS tracking_token
  FROM imported_services JOIN vehicles ON vehicles.id = vehicle_id
) AS jobs ON jobs.id = entry.id`;

function createFollowUpsSql(source: FollowUpSource, condition: string): string {
  return `${WITH_SCOPE}
    SELECT entry.*, '${source.kind}' AS kind, ${source.isUrgent ?? false} AS is_urgent,
      ${FOLLOW_UP_SOURCES.indexOf(source)} AS source_index,
      jobs.location_id, jobs.customer_id, jobs.tracking_token,
      ${source.isImported ? 'NULL' : JOB_OWNER_ID} AS owner_user_id,
      garages.name AS garage_name, garages.currency, customers.name AS customer_name,
      coalesce(customers.phone, customers.alternate_phone) AS customer_phone,
      ${SMS_CONSENT_JSON} AS sms_consent,
      ${source.isImported ? VEHICLE_SUMMARY_JSON : JOB_VEHICLE_JSON} AS vehicle,
      ${IS_MODEL_AMBIGUOUS},
      (SELECT json_build_object('createdAt', created_at, 'isFailed', status = 'failed')
       FROM notifications
       WHERE ref_id = jobs.id AND customer_id = jobs.customer_id AND kind = '${source.kind}'
         AND ${IS_ENTRY_MESSAGE}
       ORDER BY created_at DESC LIMIT 1) AS last_text
    FROM (${createEntriesSql(source, condition)} ORDER BY page.sort_key, page.id LIMIT $rowLimit) AS entry
    ${source.isImported ? JOIN_IMPORTED_SERVICE : 'JOIN jobs ON jobs.id = entry.job_id'}
    JOIN garages ON garages.id = jobs.garage_id
    JOIN customers ON customers.id = jobs.customer_id
    LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id
    LEFT JOIN users ON users.id = customers.linked_user_id
    ORDER BY entry.sort_key, entry.id`;
}

/** Runs `statements` in order, until they have returned `rowLimit` rows. */
async function collectRows(
  client: DatabaseClient,
  statements: string[],
  parameters: object,
  rowLimit: number,
): Promise<FollowUpRow[]> {
  const rows: FollowUpRow[] = [];
  for (const sql of statements) {
    if (rows.length < rowLimit) {
      const values = { ...parameters, rowLimit: rowLimit - rows.length };
      rows.push(...(await client.queryRows<FollowUpRow>(...bindParameters(sql, values))));
    }
  }
  return rows;
}

export function listFollowUps(
  client: DatabaseClient,
  scope: ListScope,
  { kind, isDismissed, cursor, limit }: FollowUpQuery,
): Promise<FollowUpRow[]> {
  const statements = FOLLOW_UP_SOURCES.flatMap((source, index) => {
    if ((kind && kind !== source.kind) || (cursor && index < cursor.sourceIndex)) {
      return [];
    }
    const conditions = [isDismissed ? IS_DISMISSED : createOpenCondition(source)];
    if (index === cursor?.sourceIndex) {
      conditions.push('(entry.sort_key, entry.id) > ($sortKey::timestamptz, $id::uuid)');
    }
    return createFollowUpsSql(source, conditions.join(' AND '));
  });
  return collectRows(client, statements, { ...scope, ...cursor }, limit + 1);
}

/** Also finds a follow-up that is snoozed or done. */
export async function requireFollowUp(
  client: DatabaseClient,
  { locationIds }: Staff,
  id: string,
): Promise<FollowUpRow> {
  const statements = FOLLOW_UP_SOURCES.map((source) =>
    createFollowUpsSql(source, 'entry.id = $id'),
  );
  const now = client.clock.getCurrentTime();
  const [followUp] = await collectRows(client, statements, { locationIds, now, id }, 1);
  return requireFound(followUp, 'follow-up', { id });
}

/** Stops counting at `rowLimit`. */
export function countOpenFollowUps(
  client: DatabaseClient,
  scope: ListScope,
  rowLimit: number,
): Promise<number> {
  const selects = FOLLOW_UP_SOURCES.map((source) =>
    createEntriesSql(source, createOpenCondition(source), 'page.id'),
  );
  const sql = `${WITH_SCOPE} ${selects.join(' UNION ALL ')} LIMIT $rowLimit`;
  return client.executeStatement(...bindParameters(sql, { ...scope, rowLimit }));
}

/** Lists the open service follow-ups without a text, of customers who accept SMS and lack the app. */
export function listUnnotifiedServices(
  client: DatabaseClient,
  scope: ListScope,
  rowLimit: number,
): Promise<FollowUpRow[]> {
  const condition = `${STATUS} = 'open'
    AND entry.sort_key >= scope.today - ${MAX_AUTOMATIC_TEXT_DELAY_DAYS} AND entry.date IS NOT NULL
    AND (
      SELECT linked_user_id IS NULL AND phone IS NOT NULL
        AND NOT is_sms_refused AND NOT is_phone_unconfirmed
        AND NOT ${createPhoneBlockedSql('customers.phone')}
        AND NOT EXISTS (
          SELECT FROM notifications
          WHERE ref_id = jobs.id AND customer_id = customers.id AND kind = 'service_due'
            AND ${IS_ENTRY_MESSAGE})
      FROM jobs JOIN customers ON customers.id = jobs.customer_id
      WHERE jobs.id = entry.job_id)`;
  const statements = FOLLOW_UP_SOURCES.filter(
    ({ kind, isImported }) => kind === 'service_due' && !isImported,
  ).map((source) => createFollowUpsSql(source, condition));
  return collectRows(client, statements, scope, rowLimit);
}
