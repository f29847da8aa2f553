import { IS_BOOKING_ACTIVE } from '../bookings/bookings.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { createIsoInstantSql } from '../common/database/timestamps.js';
import {
  OWNER_VEHICLE_ID,
  RECORD_OWNER_ID,
} from '../customers/linking/record-visibility.repository.js';
import {
  IS_MODEL_AMBIGUOUS,
  VEHICLE_SUMMARY_JSON,
} from '../customers/vehicles/vehicles.repository.js';
import { createStaffNameSql } from '../garages/staff/staff.repository.js';
import { createUnreachableReasonSql } from '../notifications/reachability.repository.js';
import type { SmsConsent } from '../notifications/sms-consent-rules.js';
import { SMS_CONSENT_JSON } from '../notifications/sms-consent.repository.js';
import type { Totals } from '../pricing/pricing.schemas.js';
import { DEPOSITS_JSON } from './job-payments.repository.js';
import type { Payment } from './job-payments.schemas.js';
import { IS_JOB_IN_SCOPE, JOB_COLUMNS, type JobRow, type JobScope } from './jobs.repository.js';
import type { Job, JobSummary } from './jobs.schemas.js';
import type { StoredQuote } from './quotes/quote-state.schemas.js';
import type { Stage } from './stage-rules.js';
import type { JobTaxRow } from './taxes/job-tax-rules.js';
import { JOB_TAX_COLUMNS } from './taxes/job-taxes.repository.js';
import { JOB_TIME_COLUMNS } from './time/time-entry-views.repository.js';
import type { CountableLine } from './work/approval-rules.js';
import { STORED_WORK_JSON, type StoredWork } from './work/job-work.repository.js';
import { COUNTABLE_LINES_JSON } from './work/line-items.repository.js';

/** A job with the related data that a `JobSummary` needs. */
export interface JobSummaryView
  extends
    JobRow,
    JobTaxRow,
    Omit<JobSummary, 'total' | 'labourHours' | 'approvedHours' | 'hasDraftLines'> {
  lineAmounts: CountableLine[];
  invoice: (JobSummary['invoice'] & Totals) | null;
}

/** A job with the related data of every response. */
export interface JobView extends JobSummaryView {
  partOrders: Job['partOrders'];
  pendingEstimateTotal: number | null;
  garageName: string;
  deposits: Payment[];
  locationAddress: string;
  locationPhone: string | null;
  ownerVehicleId: string | null;
  storedQuote: StoredQuote | null;
}

export interface JobDetailView extends JobView {
  storedWork: StoredWork;
}

export interface JobParties extends Pick<
  JobView,
  'garageName' | 'customerName' | 'vehicle' | 'ownerUserId' | 'currency'
> {
  countryCode: string;
  /** The customer's own terms allow a later payment. */
  hasPaymentTerms: boolean;
  isModelAmbiguous: boolean;
  smsStages: Stage[];
  smsConsent: SmsConsent;
}

/** The `VehicleSummary` of `jobs` and its outer-joined `vehicles` row. */
export const JOB_VEHICLE_JSON = `CASE WHEN vehicles.id IS NOT NULL THEN ${VEHICLE_SUMMARY_JSON}
  ELSE json_build_object('plate', '', 'make', '', 'model', jobs.vehicle_description, 'year', 0,
    'bodyType', NULL, 'paintColor', NULL) END`;

const STORED_QUOTE_JSON = `CASE WHEN jobs.is_quote THEN json_build_object(
  'expiryDate', jobs.expiry_date, 'vehicleDescription', jobs.vehicle_description,
  'hasVehicle', jobs.vehicle_id IS NOT NULL, 'lostReason', jobs.lost_reason,
  'quoteNumber', jobs.quote_number, 'booking', (
    SELECT json_build_object('id', id, 'status', status,
      'start', ${createIsoInstantSql('starts_at')},
      'end', ${createIsoInstantSql('ends_at')})
    FROM bookings WHERE quote_id = jobs.id AND ${IS_BOOKING_ACTIVE}
  )) END`;

const SUMMARY_COLUMNS = `${JOB_COLUMNS},
    ${JOB_VEHICLE_JSON} AS vehicle,
    customers.name AS customer_name, customers.phone AS customer_phone,
    customers.alternate_phone AS customer_alternate_phone,
    ${createUnreachableReasonSql(RECORD_OWNER_ID)},
    locations.name AS location_name, locations.time_zone, vehicles.vin,
    ${JOB_TAX_COLUMNS},
    (SELECT ${COUNTABLE_LINES_JSON} FROM line_items WHERE job_id = jobs.id) AS line_amounts,
    (SELECT status FROM estimates WHERE job_id = jobs.id ORDER BY version DESC LIMIT 1)
      AS estimate_status,
    (SELECT sent_at FROM estimates WHERE job_id = jobs.id AND status = 'sent') AS estimate_sent_at,
    (SELECT max(expected_at) FILTER (WHERE status = 'ordered') FROM part_orders WHERE job_id = jobs.id)
      AS parts_due_at,
    (SELECT json_build_object(
       'id', id, 'number', number, 'status', status, 'credited', credited,
       'total', total, 'paid', paid, 'balance', balance,
       'isOnAccount', due_date > issue_date AND coalesce(customers.payment_terms_days, 0) > 0,
       'subtotal', subtotal, 'taxRatePct', tax_rate_pct, 'tax', tax, 'taxes', taxes,
       'isTaxInclusive', is_tax_inclusive, 'isTaxExempt', is_tax_exempt)
     FROM invoices WHERE job_id = jobs.id AND voided_at IS NULL) AS invoice,
    (SELECT json_build_object(
       'staff', count(*) FILTER (WHERE sender = 'customer'),
       'customer', count(*) FILTER (WHERE sender = 'staff'))
     FROM messages WHERE job_id = jobs.id AND NOT is_read) AS unread_message_count,
    ${createStaffNameSql('jobs.mechanic_id')} AS mechanic_name,
    ARRAY(SELECT DISTINCT mechanic_id FROM line_groups
      WHERE job_id = jobs.id AND mechanic_id IS NOT NULL AND (
        SELECT bool_and(status = 'declined') FROM line_items
        WHERE job_id = jobs.id AND group_id = line_groups.id AND kind <> 'discount'
      ) IS NOT TRUE) AS group_mechanic_ids,
    ${JOB_TIME_COLUMNS},
    ${RECORD_OWNER_ID} AS owner_user_id`;

const FROM_JOBS = `FROM jobs
  LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id
  JOIN garages ON garages.id = jobs.garage_id
  JOIN customers ON customers.id = jobs.customer_id
  JOIN locations ON locations.id = jobs.location_id`;

const VIEW_COLUMNS = `${SUMMARY_COLUMNS},
    (SELECT total FROM estimates WHERE job_id = jobs.id AND status = 'sent')
      AS pending_estimate_total,
    (SELECT coalesce(json_agg(json_build_object('lineItemId', line_item_id, 'status', status,
       'expectedAt', ${createIsoInstantSql('expected_at')}) ORDER BY expected_at DESC), '[]')
     FROM part_orders WHERE job_id = jobs.id AND status <> 'cancelled') AS part_orders,
    ${STORED_QUOTE_JSON} AS stored_quote,
    ${DEPOSITS_JSON} AS deposits,
    ${OWNER_VEHICLE_ID} AS owner_vehicle_id, garages.name AS garage_name,
    locations.address AS location_address, locations.phone AS location_phone`;

/** Selects `JobView`s from `jobs`, which is the table or a common table expression of that name. */
export const SELECT_JOB_VIEWS = `SELECT ${VIEW_COLUMNS} ${FROM_JOBS}`;

const SELECT_DETAIL_VIEWS = `SELECT ${VIEW_COLUMNS}, ${STORED_WORK_JSON} AS stored_work ${FROM_JOBS}`;

/** Selects the `JobParties` of the job with ID `$1`. */
export const SELECT_JOB_PARTIES = `
  SELECT garages.name AS garage_name, customers.name AS customer_name,
    ${JOB_VEHICLE_JSON} AS vehicle, ${RECORD_OWNER_ID} AS owner_user_id,
    (SELECT country_code FROM locations WHERE id = jobs.location_id) AS country_code,
    coalesce(customers.payment_terms_days, 0) > 0 AS has_payment_terms,
    garages.currency, garages.sms_stages, ${SMS_CONSENT_JSON} AS sms_consent, ${IS_MODEL_AMBIGUOUS}
  FROM jobs
  LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id
  JOIN garages ON garages.id = jobs.garage_id
  JOIN customers ON customers.id = jobs.customer_id
  LEFT JOIN users ON users.id = ${RECORD_OWNER_ID}
  WHERE jobs.id = $1`;

/**
 * Planning a view takes longer than reading a page, so a list first selects its IDs. The subquery hides
 * the length of `$1`, because PostgreSQL would plan each page of fewer than ten jobs again.
 */
const JOBS_BY_IDS = `WHERE jobs.id = ANY ((SELECT $1::uuid[])::uuid[])
    AND array_position($2, jobs.location_id) IS NOT NULL
  ORDER BY array_position($1, jobs.id)`;

/** Returns the jobs and quotes that are at one of `locationIds`, in the order of `jobIds`. */
export function listJobDetailViews(
  client: DatabaseClient,
  jobIds: string[],
  locationIds: string[],
): Promise<JobDetailView[]> {
  const text = `${SELECT_DETAIL_VIEWS} ${JOBS_BY_IDS}`;
  return client.queryRows({ name: 'list_job_detail_views', text }, [jobIds, locationIds]);
}

/** Like `listJobDetailViews`, without the lines, groups and estimates. */
export function listJobViews<View extends JobView>(
  client: DatabaseClient,
  jobIds: string[],
  locationIds: string[],
): Promise<View[]> {
  const text = `${SELECT_JOB_VIEWS} ${JOBS_BY_IDS}`;
  return client.queryRows({ name: 'list_job_views', text }, [jobIds, locationIds]);
}

/** Like `listJobViews`, with fewer subqueries. */
export function listJobSummaryViews(
  client: DatabaseClient,
  jobIds: string[],
  locationIds: string[],
): Promise<JobSummaryView[]> {
  const text = `SELECT ${SUMMARY_COLUMNS} ${FROM_JOBS} ${JOBS_BY_IDS}`;
  return client.queryRows({ name: 'list_job_summary_views', text }, [jobIds, locationIds]);
}

export function findJobViewInScope(
  client: DatabaseClient,
  { locationIds, trackingToken, ownerUserId }: JobScope,
  jobId: string,
): Promise<JobDetailView | undefined> {
  return client.queryOptionalRow(
    { name: 'find_job_view', text: `${SELECT_DETAIL_VIEWS} WHERE ${IS_JOB_IN_SCOPE}` },
    [jobId, locationIds, trackingToken, ownerUserId],
  );
}

/** Has no scope filter: the caller has already established access to `jobId`. */
export function getJobView(client: DatabaseClient, jobId: string): Promise<JobView> {
  return client.queryRow({ name: 'get_job_view', text: `${SELECT_JOB_VIEWS} WHERE jobs.id = $1` }, [
    jobId,
  ]);
}

/** Returns the names, recipient and SMS settings for a notification about `jobId`. */
export function getJobParties(client: DatabaseClient, jobId: string): Promise<JobParties> {
  return client.queryRow({ name: 'get_job_parties', text: SELECT_JOB_PARTIES }, [jobId]);
}

export async function getJobTimeZone(client: DatabaseClient, job: JobRow): Promise<string> {
  const { timeZone } = await client.queryRow<{ timeZone: string }>(
    'SELECT time_zone FROM locations WHERE id = $1',
    [job.locationId],
  );
  return timeZone;
}

export function findJobInvoice(
  client: DatabaseClient,
  jobId: string,
): Promise<{ number: string; issueDate: string; dueDate: string } | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_job_invoice',
      text: 'SELECT number, issue_date, due_date FROM invoices WHERE job_id = $1 AND voided_at IS NULL',
    },
    [jobId],
  );
}
