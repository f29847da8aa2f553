import { AGE_RANGES } from '../../billing/accounts/account-rules.js';
import { createOverdueDaysSql } from '../../billing/accounts/accounts.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { RecordKey } from '../reports.schemas.js';
import type {
  CustomerBalance,
  CustomerBalanceQuery,
  HeldDeposit,
  HeldDepositQuery,
  ReceivablesSummary,
} from './receivables.schemas.js';

const OPEN_INVOICES = `(
  SELECT customer_id, balance, ${createOverdueDaysSql('$now', '$locationIds')} AS overdue_days
  FROM invoices WHERE location_id = ANY ($locationIds) AND balance > 0
  OFFSET 0 -- Evaluates overdue_days once per row, and not once per age range.
) AS open_invoices`;

/** As in a customer's account, the deposit of a cancelled job is credit. */
const UNUSED_ALLOCATIONS = `(
  SELECT allocations.id AS sequence_number, date, allocations.amount, payments.customer_id, job_id,
    jobs.number AS job_number, coalesce(stage = 'cancelled', true) AS is_credit
  FROM payment_allocations AS allocations
  JOIN payments ON payments.id = payment_id
  LEFT JOIN jobs ON jobs.id = job_id
  WHERE invoice_id IS NULL AND refund_id IS NULL
    AND coalesce(jobs.location_id, payments.location_id) = ANY ($locationIds)
)`;

function createAgeCondition([minDays, maxDays]: readonly [number, number]): string {
  return `overdue_days BETWEEN ${minDays} AND '${maxDays}'::float`;
}

const AGE_SUMS = Object.entries(AGE_RANGES)
  .map(
    ([age, range]) =>
      `coalesce(sum(balance) FILTER (WHERE ${createAgeCondition(range)}), 0) AS "${age}"`,
  )
  .join();

/** Reads `AGE_SUMS`, so that JSON is built only for the rows of a page. */
const AGEING_JSON = `json_build_object(${Object.keys(AGE_RANGES)
  .map((age) => `'${age}', "${age}"`)
  .join()})`;

export function summarizeReceivables(
  client: DatabaseClient,
  locationIds: string[],
  now: Date,
): Promise<ReceivablesSummary> {
  const sql = `SELECT *, ${AGEING_JSON} AS ageing FROM (
      SELECT coalesce(sum(balance), 0) AS total, count(*) AS invoice_count,
        count(DISTINCT customer_id) AS customer_count, ${AGE_SUMS}
      FROM ${OPEN_INVOICES}
    ) AS balances, (
      SELECT coalesce(sum(amount) FILTER (WHERE NOT is_credit), 0) AS deposit_total,
        coalesce(sum(amount) FILTER (WHERE is_credit), 0) AS credit_total
      FROM ${UNUSED_ALLOCATIONS} AS allocations
    ) AS unused_amounts`;
  return client.queryRow(...bindParameters(sql, { locationIds, now }));
}

/** Largest balance first. */
export async function listCustomerBalances(
  client: DatabaseClient,
  locationIds: string[],
  now: Date,
  { age, cursor, limit }: CustomerBalanceQuery,
): Promise<Page<CustomerBalance>> {
  const sql = `SELECT *, ${AGEING_JSON} AS ageing,
      (SELECT name FROM customers WHERE id = customer_id) AS customer_name
    FROM (
      SELECT customer_id, sum(balance) AS balance, count(*) AS invoice_count,
        max(overdue_days) AS overdue_days, ${AGE_SUMS}
      FROM ${OPEN_INVOICES} WHERE ${age ? createAgeCondition(AGE_RANGES[age]) : 'true'}
      GROUP BY customer_id
      HAVING $balance::numeric IS NULL OR (sum(balance), customer_id) < ($balance, $customerId)
      ORDER BY balance DESC, customer_id DESC LIMIT $rowCount
    ) AS balances
    ORDER BY balance DESC, customer_id DESC`;
  const pageParameters = {
    balance: cursor?.balance,
    customerId: cursor?.customerId,
    rowCount: limit + 1,
  };
  const rows = await client.queryRows<CustomerBalance>(
    ...bindParameters(sql, { locationIds, now, ...pageParameters }),
  );
  return createPage(rows, limit, ({ balance, customerId }) => ({ balance, customerId }));
}

/** Oldest first. */
export async function listHeldDeposits(
  client: DatabaseClient,
  locationIds: string[],
  { isCredit = false, cursor, limit }: HeldDepositQuery,
): Promise<Page<HeldDeposit>> {
  const sql = `SELECT *, sequence_number::text AS id,
      (SELECT name FROM customers WHERE id = customer_id) AS customer_name
    FROM ${UNUSED_ALLOCATIONS} AS allocations
    WHERE is_credit = $isCredit
      AND ($date::date IS NULL OR (date, sequence_number) > ($date, $sequenceNumber))
    ORDER BY date, sequence_number LIMIT $rowCount`;
  const pageParameters = {
    date: cursor?.date,
    sequenceNumber: cursor?.sequenceNumber,
    rowCount: limit + 1,
  };
  const rows = await client.queryRows<HeldDeposit & RecordKey>(
    ...bindParameters(sql, { locationIds, isCredit, ...pageParameters }),
  );
  return createPage(rows, limit, ({ date, sequenceNumber }) => ({ date, sequenceNumber }));
}
