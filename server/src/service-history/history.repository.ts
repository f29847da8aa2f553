import type { DatabaseClient } from '../common/database/database-client.js';
import { createOwnJobCondition } from '../customers/linking/record-visibility.repository.js';
import type { JobTaxRow } from '../jobs/taxes/job-tax-rules.js';
import {
  calculateApprovedTotal,
  type CountableLine,
  describeApprovedWork,
} from '../jobs/work/approval-rules.js';
import { COUNTABLE_LINES_JSON } from '../jobs/work/line-items.repository.js';
import type { ServiceRecordQuery, ServiceRecordRow } from './service-records.schemas.js';

type HistoryRecord = ServiceRecordRow & { sequenceNumber: number };

interface HistoryRow extends Omit<HistoryRecord, 'cost' | 'description'> {
  /** Null for a job's record. */
  description: string | null;
  complaint: string;
  /** Null for a job without a non-void invoice. */
  cost: number | null;
  lines: CountableLine[];
  /** Null without an estimate, and so without approved work. */
  taxSettings: JobTaxRow['taxSettings'];
}

const OWN_RECORDS = `vehicles
  JOIN service_records AS records ON records.vehicle_id = ANY (list_vehicle_row_ids(vehicles.id))
    AND ${createOwnJobCondition('records.job_id')}`;

/** Records as their owner sees them: `vehicles` is the owner's row, and distances are in its unit. */
const SELECT_HISTORY = `
  SELECT records.id, records.sequence_number, records.job_id, records.date, records.receipt_media_id,
    vehicles.id AS vehicle_id, vehicles.odometer_unit, garages.name AS garage_name,
    convert_distance(records.odometer, records.odometer_unit, vehicles.odometer_unit) AS odometer,
    CASE WHEN records.job_id IS NULL THEN 'owner' ELSE 'job' END AS source,
    records.description, jobs.complaint,
    coalesce(records.cost, invoices.total - invoices.credited) AS cost,
    (SELECT ${COUNTABLE_LINES_JSON} FROM line_items WHERE job_id = jobs.id) AS lines,
    coalesce(records.currency, garages.currency) AS currency,
    jobs.tax_settings
  FROM ${OWN_RECORDS}
  LEFT JOIN jobs ON jobs.id = records.job_id
  LEFT JOIN garages ON garages.id = jobs.garage_id
  LEFT JOIN invoices ON invoices.job_id = jobs.id AND invoices.voided_at IS NULL`;

async function queryHistory(
  client: DatabaseClient,
  clauses: string,
  values: unknown[],
): Promise<HistoryRecord[]> {
  const rows = await client.queryRows<HistoryRow>(`${SELECT_HISTORY} ${clauses}`, values);
  return rows.map(({ lines, taxSettings, complaint, ...record }) => ({
    ...record,
    description: record.description ?? describeApprovedWork(lines) ?? complaint,
    cost:
      record.cost ??
      (taxSettings
        ? calculateApprovedTotal(lines, { ...taxSettings, currency: record.currency })
        : 0),
  }));
}

function queryPage(
  client: DatabaseClient,
  columnName: 'id' | 'owner_user_id',
  id: string,
  { cursor, limit }: ServiceRecordQuery,
): Promise<HistoryRecord[]> {
  return queryHistory(
    client,
    `WHERE vehicles.${columnName} = $1
       AND ($2::date IS NULL OR (records.date, records.sequence_number) < ($2, $3))
     ORDER BY records.date DESC, records.sequence_number DESC
     LIMIT $4`,
    [id, cursor?.date, cursor?.sequenceNumber, limit + 1],
  );
}

export function listOwnRecords(
  client: DatabaseClient,
  userId: string,
  query: ServiceRecordQuery,
): Promise<HistoryRecord[]> {
  return queryPage(client, 'owner_user_id', userId, query);
}

export function listVehicleRecords(
  client: DatabaseClient,
  vehicleId: string,
  query: ServiceRecordQuery,
): Promise<HistoryRecord[]> {
  return queryPage(client, 'id', vehicleId, query);
}

export async function findNewestCurrency(
  client: DatabaseClient,
  vehicleId: string,
): Promise<string | undefined> {
  const [record] = await listVehicleRecords(client, vehicleId, { limit: 1 });
  return record?.currency;
}

export function listRecordsAfter(
  client: DatabaseClient,
  vehicleId: string,
  date: string,
): Promise<ServiceRecordRow[]> {
  return queryHistory(client, 'WHERE vehicles.id = $1 AND records.date > $2', [vehicleId, date]);
}

export async function findLogEntry(
  client: DatabaseClient,
  userId: string,
  recordId: string,
): Promise<ServiceRecordRow | undefined> {
  const [record] = await queryHistory(
    client,
    'WHERE vehicles.owner_user_id = $1 AND records.id = $2 AND records.job_id IS NULL',
    [userId, recordId],
  );
  return record;
}

export function countVehicleRecords(
  client: DatabaseClient,
  vehicleId: string,
): Promise<{ recordCount: number }> {
  return client.queryRow(
    `SELECT count(*) AS record_count FROM ${OWN_RECORDS} WHERE vehicles.id = $1`,
    [vehicleId],
  );
}
