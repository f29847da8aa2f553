import type { DatabaseClient } from '../common/database/database-client.js';
import { bindParameters } from '../common/database/named-parameters.js';
import { createCurrentDateSql } from '../common/time-zones/time-zones.repository.js';
import { createSearchPatterns, parseSequenceNumber } from '../customers/search/search-rules.js';
import {
  CUSTOMER_OR_VEHICLE_MATCH,
  findSparseMatches,
} from '../customers/search/search.repository.js';
import type { InvoiceQuery, InvoiceSummary } from './invoices.schemas.js';

type ListedInvoice = InvoiceSummary & { sequenceNumber: number };

const FILTER_CONDITIONS = `location_id = ANY ($locationIds)
  AND ($status::text IS NULL OR status = $status)
  AND ($isOverdue::boolean IS NULL
    OR (balance > 0 AND due_date < ${createCurrentDateSql('$now', '$locationIds')}) = $isOverdue)
  AND ($cursor::integer IS NULL OR sequence_number < $cursor)`;
const PAGE_ORDER = 'ORDER BY sequence_number DESC LIMIT $rowLimit';

const INVOICE_WITH_NUMBER = `
  SELECT * FROM invoices
  WHERE garage_id = $garageId AND sequence_number = $invoiceNumber AND ${FILTER_CONDITIONS}`;

/** `OFFSET 0` keeps the join order, so only the newest matches are read from the table. */
const INVOICES_OF_MATCHES = `
  SELECT invoices.*
  FROM (
    SELECT sequence_number FROM invoices WHERE customer_id = ANY ($customerIds)
    UNION SELECT sequence_number FROM invoices
    WHERE job_id = ANY (ARRAY(SELECT id FROM jobs WHERE vehicle_id = ANY ($vehicleIds)))
    EXCEPT SELECT $invoiceNumber::integer
    ORDER BY 1 DESC
  ) AS matches (invoice_number), LATERAL (
    SELECT * FROM invoices
    WHERE garage_id = $garageId AND sequence_number = invoice_number AND ${FILTER_CONDITIONS}
    OFFSET 0
  ) AS invoices
  ORDER BY invoice_number DESC LIMIT $rowLimit`;

const NEWEST_MATCHING_INVOICES = `
  SELECT * FROM invoices
  WHERE garage_id = $garageId AND ${FILTER_CONDITIONS}
    AND sequence_number IS DISTINCT FROM $invoiceNumber
    AND (SELECT ${CUSTOMER_OR_VEHICLE_MATCH}
      FROM (SELECT vehicle_id FROM jobs WHERE id = job_id) AS jobs)
  ${PAGE_ORDER}`;

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
const NEWEST_INVOICES = `
  SELECT page.*
  FROM unnest($locationIds::uuid[]) AS scope (id), LATERAL (
    SELECT * FROM invoices WHERE location_id = scope.id AND ${FILTER_CONDITIONS} ${PAGE_ORDER}
  ) AS page
  ${PAGE_ORDER}`;

export async function listInvoices(
  client: DatabaseClient,
  scope: { garageId: string; locationIds: string[] },
  { status, isOverdue, search, cursor, limit }: InvoiceQuery,
  now: Date,
): Promise<ListedInvoice[]> {
  const filters = { ...scope, status, isOverdue, now, cursor, rowLimit: limit + 1 };

  function queryPage(sql: string, matches: Record<string, unknown> = {}): Promise<ListedInvoice[]> {
    return client.queryRows(...bindParameters(sql, { ...filters, ...matches }));
  }

  if (!search) {
    return queryPage(NEWEST_INVOICES);
  }
  const invoiceNumber = parseSequenceNumber(search, 'inv');
  const parameters = {
    ...scope,
    ...createSearchPatterns(search),
    invoiceNumber,
    // The invoice with `invoiceNumber` is listed first, so its cursor skips no other match.
    cursor: cursor === invoiceNumber ? undefined : cursor,
  };
  const [matches, exactMatches] = await Promise.all([
    findSparseMatches(client, parameters),
    invoiceNumber && cursor === undefined ? queryPage(INVOICE_WITH_NUMBER, parameters) : [],
  ]);
  const sql = matches ? INVOICES_OF_MATCHES : NEWEST_MATCHING_INVOICES;
  return [...exactMatches, ...(await queryPage(sql, { ...parameters, ...matches }))];
}
