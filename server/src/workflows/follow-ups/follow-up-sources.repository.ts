import { IS_BOOKING_ACTIVE } from '../../bookings/bookings.repository.js';
import { ADVANCE_NOTICE_DAYS } from '../../customers/reminders/reminder-rules.js';
import { createSuggestedGroupsSql } from '../../jobs/work/work-suggestions.repository.js';
import { IS_IMPORTED_SERVICE_REPLACED } from '../../service-history/garage-history/imported-services.repository.js';
import type { FollowUp } from './follow-ups.schemas.js';

/**
 * `sql` reads one location, the row `scope`. It returns id, job_id, sort_key, date, title, amount,
 * remaining_distance and odometer_unit, and an index serves the order of sort_key.
 */
export interface FollowUpSource {
  kind: FollowUp['kind'];
  isUrgent?: boolean;
  /** The id is that of an imported service, and job_id is null. */
  isImported?: boolean;
  sql: string;
}

/** True if the vehicle is active, and has no open job and no upcoming booking without a job. */
function createUnbookedCondition(vehicleIdSql: string): string {
  return `scope.is_bookable AND (
    SELECT NOT vehicles.is_archived
      AND NOT (SELECT is_archived FROM customers WHERE id = garage_customer_id)
      AND NOT EXISTS (SELECT FROM jobs WHERE vehicle_id = vehicles.id AND is_open)
      AND NOT EXISTS (
        SELECT FROM bookings
        WHERE vehicle_id = vehicles.id AND ${IS_BOOKING_ACTIVE}
          AND ends_at > $now AND NOT EXISTS (SELECT FROM jobs WHERE booking_id = bookings.id))
    FROM vehicles WHERE id = ${vehicleIdSql})`;
}

const DUE_SERVICES = `
  SELECT id, (SELECT job_id FROM service_records WHERE id = service_record_id),
    coalesce(due_date, '2999-12-31') AS sort_key, due_date AS date, title, NULL AS amount,
    due_odometer - get_odometer(vehicle_id, odometer_unit) AS remaining_distance, odometer_unit
  FROM reminders
  WHERE job_location_id = scope.id AND is_due_for_garage AND NOT is_superseded
    AND coalesce(due_date, '2999-12-31') >= scope.scan_start_date
    AND ${createUnbookedCondition('reminders.vehicle_id')}`;

/**
 * A vehicle's newest imported entry, unless a later job's reminder replaces it. Among the entries
 * of one date, the earliest next_due_date applies.
 */
const DUE_IMPORTED_SERVICES = `
  SELECT id, NULL::uuid AS job_id, next_due_date AS sort_key, next_due_date AS date,
    description AS title, NULL AS amount, NULL AS remaining_distance, NULL AS odometer_unit
  FROM imported_services AS service
  WHERE location_id = scope.id
    AND next_due_date BETWEEN scope.scan_start_date AND scope.today + ${ADVANCE_NOTICE_DAYS}
    -- CASE evaluates the cheapest conditions first.
    AND CASE
      WHEN date < (SELECT max(date) FROM imported_services WHERE vehicle_id = service.vehicle_id)
        THEN false
      WHEN EXISTS (
        SELECT FROM reminders JOIN service_records ON service_records.id = service_record_id
        WHERE reminders.vehicle_id = service.vehicle_id AND ${IS_IMPORTED_SERVICE_REPLACED})
        THEN false
      WHEN ${createUnbookedCondition('service.vehicle_id')} THEN id = (
        SELECT id FROM imported_services
        WHERE vehicle_id = ANY ((SELECT list_ownership_chain_ids(service.vehicle_id))::uuid[])
        ORDER BY date DESC, next_due_date, id LIMIT 1)
    END`;

/** `LIMIT 1` keeps the planner from starting at the sent estimates of all garages. */
const UNANSWERED_QUOTES = `
  SELECT estimates.id, job_id, expiry_date AS sort_key,
    to_local_time(scope.time_zone, sent_at)::date AS date, number AS title, estimates.total AS amount,
    NULL AS remaining_distance, NULL AS odometer_unit
  FROM jobs, LATERAL (
    SELECT * FROM estimates WHERE job_id = jobs.id AND status = 'sent' LIMIT 1
  ) AS estimates
  WHERE jobs.location_id = scope.id AND is_quote AND lost_reason IS NULL
    AND expiry_date >= scope.today AND scope.is_bookable`;

const OVERDUE_INVOICES = `
  SELECT id, job_id, due_date AS sort_key, due_date AS date, number AS title, balance AS amount,
    NULL AS remaining_distance, NULL AS odometer_unit
  FROM invoices
  WHERE location_id = scope.id AND balance > 0 AND due_date < scope.today`;

const DECLINED_LINES = `SELECT FROM line_items
  WHERE job_id = jobs.id AND status = 'declined' AND NOT is_offer_closed`;
const URGENT_FINDINGS = `SELECT FROM inspection_items WHERE rating = 'urgent' AND line_item_id IS NOT NULL`;

/** One row per job, with the declined groups that the vehicle's next job would offer. */
function createDeclinedWorkSource(isUrgent: boolean): FollowUpSource {
  // OFFSET 0 prevents a hash join with the declined lines of all garages.
  const jobCondition = isUrgent
    ? `EXISTS (${DECLINED_LINES}) AND EXISTS (${URGENT_FINDINGS} AND job_id = jobs.id)`
    : `EXISTS (${DECLINED_LINES} OFFSET 0)`;
  const sql = `
    SELECT job.id, job.id AS job_id, job.created_at AS sort_key,
      to_local_time(scope.time_zone, job.created_at)::date AS date, declined.title, declined.amount,
      NULL AS remaining_distance, NULL AS odometer_unit
    FROM (
      SELECT id, vehicle_id, created_at FROM jobs
      WHERE location_id = scope.id AND created_at >= scope.scan_start_date AND ${jobCondition}
      -- Sorted input lets the lateral join stop at the page's limit.
      ORDER BY created_at, id
    ) AS job, LATERAL (
      ${createSuggestedGroupsSql('jobs.vehicle_id = job.vehicle_id', 'job_id = job.id')}
      SELECT sum(total) AS amount,
        string_agg(coalesce(CASE WHEN is_group_declined THEN title END, description), ', '
          ORDER BY sequence_number) FILTER (WHERE is_first_of_group) AS title,
        bool_or(EXISTS (${URGENT_FINDINGS} AND line_item_id = declined_lines.id)) AS is_urgent
      FROM declined_lines JOIN suggested_groups USING (group_id)
    ) AS declined
    -- CASE keeps the planner from checking the vehicles of jobs without declined work.
    WHERE CASE WHEN declined.is_urgent = ${isUrgent}
      THEN ${createUnbookedCondition('job.vehicle_id')} END`;
  return { kind: 'declined_work', isUrgent, sql };
}

/** Most urgent first. Each source is ordered by its earliest sort_key. */
export const FOLLOW_UP_SOURCES: FollowUpSource[] = [
  createDeclinedWorkSource(true),
  { kind: 'unanswered_quote', sql: UNANSWERED_QUOTES },
  { kind: 'overdue_invoice', sql: OVERDUE_INVOICES },
  { kind: 'service_due', sql: DUE_SERVICES },
  { kind: 'service_due', isImported: true, sql: DUE_IMPORTED_SERVICES },
  createDeclinedWorkSource(false),
];
