import type { DatabaseClient } from '../../common/database/database-client.js';
import { createStaffNameSql } from '../../garages/staff/staff.repository.js';
import { BILLING_EXPORT_TABLES } from './billing-exports.repository.js';
import {
  createInstantRangeSql,
  createSequenceBatchSql,
  type ExportTable,
  createFlagCellSql,
  createTimeCellSql,
  LOCATION_NAME,
} from './export-sql.repository.js';
import type { ExportKind, ExportRange } from './exports.schemas.js';

const BATCH_SIZE = 500;

export type Cell = string | number | null;

const IS_UNBOUNDED = 'NOT (isfinite($4::date) OR isfinite($5::date))';

/** Tests whether a job that matches `jobCondition` was opened in the date range, if there is one. */
function createJobInRangeSql(jobCondition: string): string {
  // An offset is less than a day, so only a job near a bound needs its local date.
  return `(${IS_UNBOUNDED} OR (
    SELECT true FROM jobs JOIN locations ON locations.id = location_id
    WHERE ${jobCondition} AND NOT is_quote
      AND jobs.created_at::date BETWEEN $4::date - 1 AND $5::date + 1
      AND (jobs.created_at::date BETWEEN $4::date + 1 AND $5::date - 1
        OR to_local_time(time_zone, jobs.created_at)::date BETWEEN $4::date AND $5::date)
    LIMIT 1))`;
}

const CUSTOMER_BATCH = `
  (SELECT * FROM customers WHERE garage_id = $1 AND ($2::uuid IS NULL OR id > $2)
   ORDER BY id LIMIT $3) AS customers
  LEFT JOIN LATERAL (
    SELECT *, get_odometer(id, odometer_unit) AS odometer
    FROM vehicles WHERE garage_customer_id = customers.id ORDER BY plate
  ) AS vehicles ON true`;
const CONFIRMED_PHONE = 'CASE WHEN NOT is_phone_unconfirmed THEN phone END';
const VEHICLE_HEADERS = ['Plate', 'Make', 'Model', 'Year', 'VIN', 'Odometer', 'Odometer Unit'];
const VEHICLE_CELLS = 'plate, make, model, year, vin, odometer, odometer_unit';
const VEHICLE_STATE_HEADERS = ['Vehicle Note', 'Vehicle Archived'];
const VEHICLE_STATE_CELLS = `vehicles.note, ${createFlagCellSql('vehicles.is_archived')}`;

export const EXPORT_TABLES: Record<Exclude<ExportKind, 'sales-journal'>, ExportTable> = {
  // An unconfirmed number has its own column, because an import treats Phone as confirmed.
  customers: {
    scope: 'garage',
    headers: [
      'Name',
      'Phone',
      'Email',
      'Address',
      'No SMS',
      ...VEHICLE_HEADERS,
      'Unconfirmed Number',
      'Alternate Phone',
      'Customer Note',
      'Customer Archived',
      ...VEHICLE_STATE_HEADERS,
      'Tax Exempt',
      'Tax ID',
      'Payment Terms Days',
    ],
    sql: `SELECT customers.id AS cursor,
      CASE WHEN ${createJobInRangeSql('customer_id = customers.id')} THEN json_build_array(
        name, ${CONFIRMED_PHONE}, email, address, ${createFlagCellSql('is_sms_refused')},
        ${VEHICLE_CELLS}, CASE WHEN is_phone_unconfirmed THEN phone END, alternate_phone,
        customers.note, ${createFlagCellSql('customers.is_archived')}, ${VEHICLE_STATE_CELLS},
        ${createFlagCellSql('is_tax_exempt')}, tax_id, payment_terms_days) END AS cells
      FROM ${CUSTOMER_BATCH}
      ORDER BY customers.id, plate`,
  },
  vehicles: {
    scope: 'garage',
    headers: [...VEHICLE_HEADERS, 'Customer', 'Phone', ...VEHICLE_STATE_HEADERS],
    sql: `SELECT customers.id AS cursor, CASE WHEN vehicles.id IS NOT NULL
        AND ${createJobInRangeSql('vehicle_id = vehicles.id')}
        THEN json_build_array(${VEHICLE_CELLS}, name, ${CONFIRMED_PHONE}, ${VEHICLE_STATE_CELLS})
        END AS cells
      FROM ${CUSTOMER_BATCH}
      ORDER BY customers.id, plate`,
  },
  jobs: {
    scope: 'location',
    headers: [
      'Job',
      'Location',
      'Stage',
      'Opened Date',
      'Delivered Date',
      'Customer',
      'Phone',
      'Plate',
      'Make',
      'Model',
      'Year',
      'Odometer In',
      'Odometer Unit',
      'Complaint',
      'Mechanic',
      'Invoice',
      'Invoice Total',
    ],
    sql: `SELECT jobs.sequence_number AS cursor, json_build_array(
        jobs.number, locations.name, initcap(replace(stage::text, '_', ' ')),
        ${createTimeCellSql('jobs.created_at')}, ${createTimeCellSql('delivered_at')},
        customers.name, ${CONFIRMED_PHONE}, plate, make, model, year, odometer_in,
        jobs.odometer_unit, complaint,
        ${createStaffNameSql('jobs.mechanic_id')},
        invoice.number, invoice.total) AS cells
      FROM (SELECT * FROM jobs ${createSequenceBatchSql(createInstantRangeSql('created_at'))}) AS jobs
      CROSS JOIN (SELECT name FROM locations WHERE id = $1) AS locations
      JOIN customers ON customers.id = jobs.customer_id
      JOIN vehicles ON vehicles.id = jobs.vehicle_id
      LEFT JOIN (SELECT job_id, number, total FROM invoices WHERE voided_at IS NULL) AS invoice
        ON invoice.job_id = jobs.id
      ORDER BY jobs.sequence_number`,
  },
  ...BILLING_EXPORT_TABLES,
  parts: {
    scope: 'location',
    headers: [
      'SKU',
      'Name',
      'Quantity',
      'Cost',
      'Price',
      'Min Quantity',
      'Location',
      'Barcode',
      'Shelf',
    ],
    sql: `SELECT lower(sku) AS cursor,
        json_build_array(sku, name, qty, cost, price, min_qty, ${LOCATION_NAME}, barcode, shelf) AS cells
      FROM parts
      WHERE location_id = $1 AND NOT is_archived AND ($2::text IS NULL OR lower(sku) > $2)
        AND (${IS_UNBOUNDED} OR (
          SELECT true FROM stock_moves
          WHERE part_id = parts.id AND ${createInstantRangeSql('at')} LIMIT 1))
      ORDER BY lower(sku) LIMIT $3`,
  },
};

/** Runs one pooled query per batch, so no connection is held while the consumer is paused. */
export async function* readBatches(
  client: DatabaseClient,
  { sql, extraValues = [] }: ExportTable,
  scopeId: string,
  { from, to }: ExportRange,
): AsyncGenerator<Cell[][]> {
  let cursor: Cell = null;
  do {
    const rows: { cursor: Cell; cells: Cell[] | null }[] = await client.queryRows(sql, [
      scopeId,
      cursor,
      BATCH_SIZE,
      from,
      to,
      ...extraValues,
    ]);
    yield rows.map((row) => row.cells).filter((cells) => cells !== null);
    cursor = rows.at(-1)?.cursor ?? null;
  } while (cursor !== null);
}
