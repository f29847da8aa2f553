import type { DatabaseClient } from '../../common/database/database-client.js';
import { type ExportTable, LOCATION_NAME } from './export-sql.repository.js';
import type { ExportRange } from './exports.schemas.js';

/** $6 lists the taxes in the order of their columns. */
const SALES_JOURNAL_SQL = `
  SELECT entries.sequence_number AS cursor,
    jsonb_build_array(
      entries.date, initcap(replace(kind, '_', ' ')), coalesce(credit_notes.number, invoices.number),
      invoices.number, ${LOCATION_NAME}, customer -> 'name', customer -> 'taxId', currency,
      entries.subtotal, exempt_subtotal)
    || coalesce((
      SELECT jsonb_agg(value ORDER BY tax_index, value_index)
      FROM ROWS FROM (jsonb_to_recordset($6) AS (name text, "ratePct" numeric))
        WITH ORDINALITY AS tax_columns (name, rate_pct, tax_index)
      CROSS JOIN LATERAL (
        SELECT sum(taxable_amount) AS base, sum(amount) AS amount
        FROM sales_entry_taxes
        WHERE sequence_number = entries.sequence_number
          AND name = tax_columns.name AND rate_pct = tax_columns.rate_pct
      ) AS entry_tax
      CROSS JOIN unnest(ARRAY[base, amount]) WITH ORDINALITY AS tax_cells (value, value_index)
    ), '[]')
    || jsonb_build_array(entries.tax, entries.subtotal + entries.tax) AS cells
  FROM (
    SELECT * FROM sales_entries
    WHERE location_id = $1 AND date <= $5
      AND (date, sequence_number)
        > (coalesce((SELECT date FROM sales_entries WHERE sequence_number = $2), $4), coalesce($2, 0))
    ORDER BY date, sequence_number LIMIT $3
  ) AS entries
  JOIN invoices ON invoices.id = entries.invoice_id
  LEFT JOIN credit_notes ON credit_notes.id = credit_note_id
  ORDER BY entries.date, entries.sequence_number`;

/** Has two columns for each tax name and rate that `locationIds` used from `from` to `to`. */
export async function loadSalesJournalTable(
  client: DatabaseClient,
  locationIds: string[],
  { from, to }: ExportRange,
): Promise<ExportTable> {
  const taxes = await client.queryRows<{ name: string; ratePct: number }>(
    `SELECT name, rate_pct FROM sales_entry_taxes
     WHERE location_id = ANY ($1) AND date BETWEEN $2 AND $3
     GROUP BY name, rate_pct ORDER BY name, rate_pct`,
    [locationIds, from, to],
  );
  return {
    scope: 'location',
    headers: [
      'Date',
      'Type',
      'Number',
      'Invoice',
      'Location',
      'Customer',
      'Customer Tax ID',
      'Currency',
      'Subtotal',
      'Exempt Sales',
      ...taxes.flatMap(({ name, ratePct }) => [`${name} ${ratePct}% Base`, `${name} ${ratePct}%`]),
      'Total Tax',
      'Total',
    ],
    sql: SALES_JOURNAL_SQL,
    extraValues: [JSON.stringify(taxes)],
  };
}
