import { createAllocationsJsonSql } from '../../billing/accounts/accounts.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { Page } from '../../common/pagination.js';
import type { ReportScope } from '../report-scope-rules.js';
import { IS_IN_SCOPE, listPeriodRecords } from '../reports.repository.js';
import type {
  TakingsPayment,
  TakingsPaymentQuery,
  TakingsReport,
  TakingsSum,
} from './takings.schemas.js';

const SIGNED_AMOUNT = `CASE payments.kind WHEN 'refund' THEN -amount ELSE amount END`;

function createBreakdownSql(columnName: string, fieldName: string): string {
  return `(SELECT coalesce(json_agg(breakdown ORDER BY total DESC, "${fieldName}"), '[]') FROM (
    SELECT ${columnName} AS "${fieldName}", sum(total) AS total, sum(payment_count) AS "paymentCount"
    FROM sums GROUP BY ${columnName}
  ) AS breakdown)`;
}

export function summarizeTakings(
  client: DatabaseClient,
  scope: ReportScope,
): Promise<TakingsSum & Pick<TakingsReport, 'byMethod' | 'byPerson'>> {
  const sql = `WITH sums AS (
      SELECT method, by_name, sum(${SIGNED_AMOUNT}) AS total, count(*) AS payment_count
      FROM payments WHERE ${IS_IN_SCOPE} AND amount > 0
      GROUP BY method, by_name
    )
    SELECT coalesce(sum(total), 0) AS total, coalesce(sum(payment_count), 0) AS payment_count,
      ${createBreakdownSql('method', 'method')} AS by_method,
      ${createBreakdownSql('by_name', 'byName')} AS by_person
    FROM sums`;
  return client.queryRow(...bindParameters(sql, { ...scope }));
}

/** A payment lists only its invoices and jobs at `staffLocationIds`. */
export function listTakingsPayments(
  client: DatabaseClient,
  staffLocationIds: string[],
  scope: ReportScope,
  query: TakingsPaymentQuery,
): Promise<Page<TakingsPayment>> {
  return listPeriodRecords(client, scope, query, {
    tableName: 'payments',
    condition: `amount > 0 AND ($method::text IS NULL OR method = $method)
      AND ($byName::text IS NULL OR by_name = $byName)`,
    columns: `${SIGNED_AMOUNT} AS amount, deposit_job_id IS NOT NULL AS is_deposit,
      customers.name AS customer_name, ${createAllocationsJsonSql('$staffLocationIds')} AS allocations`,
    joins: 'JOIN customers ON customers.id = customer_id',
    parameters: { staffLocationIds, method: query.method, byName: query.byName },
  });
}
