import { createLocalTimeSql } from '../../common/time-zones/time-zones.repository.js';
import {
  createSequenceBatchSql,
  type ExportTable,
  createFlagCellSql,
  createTimeCellSql,
  LOCATION_NAME,
  LOCATION_TIME_ZONE,
} from './export-sql.repository.js';

const DOCUMENT_BATCH = createSequenceBatchSql('issue_date BETWEEN $4 AND $5');
const TAX_INDEXES = [0, 1, 2, 3];
const TAX_HEADERS = TAX_INDEXES.flatMap((index) => [`Tax ${index + 1} Name`, `Tax ${index + 1}`]);
const TAX_CELLS = TAX_INDEXES.map(
  (index) => `amounts.taxes -> ${index} -> 'name', amounts.taxes -> ${index} -> 'amount'`,
).join();

export const BILLING_EXPORT_TABLES = {
  // An invoice's amounts are on its first line only, so that a column sum counts them once.
  invoices: {
    scope: 'location',
    headers: [
      'Invoice',
      'Location',
      'Status',
      'Issue Date',
      'Due Date',
      'Job',
      'Customer',
      'Plate',
      'Line Type',
      'Description',
      'Quantity',
      'Unit Price',
      'Line Total',
      'Taxable',
      'Currency',
      'Tax Rate',
      'Subtotal',
      'Tax',
      'Total',
      'Paid',
      'Balance',
      'Credited',
      'Prices Include Tax',
      ...TAX_HEADERS,
    ],
    sql: `SELECT sequence_number AS cursor, json_build_array(
        number, ${LOCATION_NAME}, initcap(status), issue_date, due_date,
        (SELECT number FROM jobs WHERE id = job_id), customer -> 'name', vehicle -> 'plate',
        initcap(item ->> 'kind'), item -> 'description', item -> 'qty', item -> 'unitPrice',
        item -> 'total', ${createFlagCellSql("item -> 'taxable' <> 'false'")},
        currency, tax_rate_pct,
        amounts.subtotal, amounts.tax, amounts.total, amounts.paid, amounts.balance,
        amounts.credited, ${createFlagCellSql('is_tax_inclusive')}, ${TAX_CELLS}) AS cells
      FROM (SELECT * FROM invoices ${DOCUMENT_BATCH}) AS invoices
      CROSS JOIN jsonb_array_elements(lines) WITH ORDINALITY AS items (item, line_number)
      LEFT JOIN LATERAL (SELECT subtotal, tax, total, paid, balance, credited, taxes) AS amounts
        ON line_number = 1
      ORDER BY sequence_number, line_number`,
  },
  'credit-notes': {
    scope: 'location',
    headers: [
      'Credit Note',
      'Location',
      'Issue Date',
      'Invoice',
      'Customer',
      'Reason',
      'Issued By',
      'Currency',
      'Subtotal',
      'Tax',
      'Total',
      ...TAX_HEADERS,
    ],
    sql: `SELECT amounts.sequence_number AS cursor, json_build_array(
        amounts.number, ${LOCATION_NAME}, amounts.issue_date, invoices.number, customer -> 'name',
        reason, by_name, currency, amounts.subtotal, amounts.tax, amounts.total, ${TAX_CELLS}) AS cells
      FROM (SELECT * FROM credit_notes ${DOCUMENT_BATCH}) AS amounts
      JOIN invoices ON invoices.id = invoice_id
      ORDER BY amounts.sequence_number`,
  },
  payments: {
    scope: 'location',
    headers: [
      'Date',
      'Invoice',
      'Location',
      'Customer',
      'Type',
      'Method',
      'Amount',
      'Currency',
      'Recorded By',
      'Note',
      'Reference',
      'Deposit For Job',
      'Recorded Date',
      'Corrected',
    ],
    sql: `SELECT payments.sequence_number AS cursor, CASE WHEN amount > 0
        THEN json_build_array(
          CASE WHEN date = ${createLocalTimeSql(LOCATION_TIME_ZONE, 'at')}::date THEN ${createTimeCellSql('at')}
            ELSE date::text END,
          (SELECT string_agg(DISTINCT number, ' ' ORDER BY number)
           FROM payment_allocations JOIN invoices ON invoices.id = invoice_id
           WHERE payment_id = payments.id OR refund_id = payments.id),
          locations.name, customers.name,
          CASE WHEN deposit_job_id IS NULL THEN initcap(kind) ELSE 'Deposit' END, initcap(method),
          CASE WHEN kind = 'refund' THEN -amount ELSE amount END,
          currency, by_name, payments.note, reference,
          (SELECT number FROM jobs WHERE id = deposit_job_id), ${createTimeCellSql('at')},
          (SELECT ${createFlagCellSql('count(*) > 0')} FROM payment_corrections WHERE payment_id = payments.id)
        ) END AS cells
      FROM (SELECT * FROM payments ${createSequenceBatchSql('date BETWEEN $4 AND $5')}) AS payments
      JOIN customers ON customers.id = customer_id
      JOIN locations ON locations.id = $1
      JOIN garages ON garages.id = locations.garage_id
      ORDER BY payments.sequence_number`,
  },
} satisfies Record<string, ExportTable>;
