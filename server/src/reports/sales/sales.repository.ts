import type { DatabaseClient } from '../../common/database/database-client.js';
import { getCurrencyDecimals } from '../../common/currencies.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { Page } from '../../common/pagination.js';
import { WORK_KINDS } from '../../pricing/pricing.schemas.js';
import type { ReportScope } from '../report-scope-rules.js';
import { IS_IN_SCOPE, listPeriodRecords } from '../reports.repository.js';
import type { RecordQuery } from '../reports.schemas.js';
import type {
  ApprovalSummary,
  EstimateAnswer,
  SalesEntry,
  SalesEntryQuery,
  SalesFigure,
  SalesSummary,
} from './sales.schemas.js';

const SUMMED_COLUMNS = [
  'subtotal',
  'tax',
  'cost',
  ...[...WORK_KINDS, 'exempt', 'untaxed', 'uncosted'].map((prefix) => `${prefix}_subtotal`),
];

const KIND_OBJECTS = WORK_KINDS.map(
  (kind) => `json_build_object('kind', '${kind}', 'subtotal', ${kind}_subtotal)`,
);

/** Reads `sales_entries`, which is one entry or the sums of a period. */
const DERIVED_COLUMNS = `sales_entries.subtotal + sales_entries.tax AS total,
  sales_entries.subtotal - cost - uncosted_subtotal AS gross_profit,
  json_build_array(${KIND_OBJECTS.join()}) AS by_kind`;

/** An invoice of the period, or the void that cancels it within the period. */
const IS_PERIOD_INVOICE = `kind <> 'credit_note' AND invoice_date >= $from`;

const IS_CHARGED_TAX = '(taxable_amount <> 0 OR amount <> 0)';

const FIGURE_CONDITIONS: Record<SalesFigure, string> = {
  invoice: `kind = 'invoice'`,
  void: `kind = 'void'`,
  credit_note: `kind = 'credit_note'`,
  labour: 'labour_subtotal <> 0',
  part: 'part_subtotal <> 0',
  fee: 'fee_subtotal <> 0',
  sublet: 'sublet_subtotal <> 0',
  exempt: 'exempt_subtotal <> 0',
  untaxed: 'untaxed_subtotal <> 0',
  uncosted: '(uncosted_subtotal <> 0 OR uncosted_line_count <> 0)',
};

/** `OFFSET 0` keeps this one index probe per entry, where the planner could hash the whole table. */
const HAS_SELECTED_TAX = `($taxName::text IS NULL AND $taxRatePct::numeric IS NULL OR EXISTS (
  SELECT FROM sales_entry_taxes
  WHERE sequence_number = sales_entries.sequence_number AND ${IS_CHARGED_TAX}
    AND name = coalesce($taxName, name) AND rate_pct = coalesce($taxRatePct, rate_pct)
  OFFSET 0))`;

function createTaxesJsonSql(condition: string): string {
  return `(SELECT coalesce(json_agg(tax_sums ORDER BY name, "ratePct"), '[]') FROM (
    SELECT name, rate_pct AS "ratePct", sum(taxable_amount) AS "taxableAmount", sum(amount) AS amount
    FROM sales_entry_taxes WHERE ${condition} AND ${IS_CHARGED_TAX}
    GROUP BY name, rate_pct
  ) AS tax_sums)`;
}

/** One statement, so that `tax` and `taxes` come from the same database snapshot. */
export function summarizeSales(client: DatabaseClient, scope: ReportScope): Promise<SalesSummary> {
  const sql = `SELECT *, ${DERIVED_COLUMNS}, ${createTaxesJsonSql(IS_IN_SCOPE)} AS taxes,
      subtotal - voided_subtotal - credited_subtotal AS invoiced_subtotal,
      round(invoice_sum / nullif(invoice_count, 0), $decimalCount) AS average_invoice
    FROM (
      SELECT ${SUMMED_COLUMNS.map((name) => `coalesce(sum(${name}), 0) AS ${name}`).join()},
        coalesce(sum(subtotal) FILTER (WHERE kind = 'void'), 0) AS voided_subtotal,
        coalesce(sum(subtotal) FILTER (WHERE kind = 'credit_note'), 0) AS credited_subtotal,
        sum(subtotal) FILTER (WHERE ${IS_PERIOD_INVOICE}) AS invoice_sum,
        coalesce(sum(CASE kind WHEN 'void' THEN -1 ELSE 1 END) FILTER (WHERE ${IS_PERIOD_INVOICE}), 0)
          AS invoice_count,
        coalesce(sum(uncosted_line_count) FILTER (WHERE ${IS_PERIOD_INVOICE}), 0)
          AS uncosted_line_count
      FROM sales_entries WHERE ${IS_IN_SCOPE}
    ) AS sales_entries`;
  const decimalCount = getCurrencyDecimals(scope.currency);
  return client.queryRow(...bindParameters(sql, { ...scope, decimalCount }));
}

export function listSalesEntries(
  client: DatabaseClient,
  scope: ReportScope,
  query: SalesEntryQuery,
): Promise<Page<SalesEntry>> {
  const { figure, taxName, taxRatePct } = query;
  return listPeriodRecords(client, scope, query, {
    tableName: 'sales_entries',
    condition: `${figure ? FIGURE_CONDITIONS[figure] : 'true'} AND ${HAS_SELECTED_TAX}`,
    columns: `sales_entries.sequence_number::text AS id, ${DERIVED_COLUMNS},
      ${createTaxesJsonSql('sequence_number = sales_entries.sequence_number')} AS taxes,
      coalesce(credit_notes.number, invoices.number) AS number,
      customer ->> 'name' AS customer_name, vehicle ->> 'plate' AS plate`,
    joins: `JOIN invoices ON invoices.id = invoice_id
      LEFT JOIN credit_notes ON credit_notes.id = credit_note_id`,
    parameters: { taxName, taxRatePct },
  });
}

export function summarizeApprovals(
  client: DatabaseClient,
  scope: ReportScope,
): Promise<ApprovalSummary> {
  const sql = `SELECT coalesce(sum(quoted_total), 0) AS quoted_total,
      coalesce(sum(approved_total), 0) AS approved_total,
      round(100 * sum(approved_total) / nullif(sum(quoted_total), 0), 1) AS approved_pct
    FROM estimate_answers WHERE ${IS_IN_SCOPE}`;
  return client.queryRow(...bindParameters(sql, { ...scope }));
}

export function listEstimateAnswers(
  client: DatabaseClient,
  scope: ReportScope,
  query: RecordQuery,
): Promise<Page<EstimateAnswer>> {
  return listPeriodRecords(client, scope, query, {
    tableName: 'estimate_answers',
    condition: 'quoted_total > 0',
    columns:
      'estimate_id AS id, job_id, jobs.number AS job_number, customers.name AS customer_name',
    joins: `JOIN estimates ON estimates.id = estimate_id
      JOIN jobs ON jobs.id = job_id
      JOIN customers ON customers.id = jobs.customer_id`,
  });
}
