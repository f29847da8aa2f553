// The caller of each function holds the locks of both customers.
import type { DatabaseClient } from '../../common/database/database-client.js';
import { type Allocation, sumAmounts } from './allocation-rules.js';

const COPIED_COLUMNS =
  'location_id, deposit_job_id, kind, method, date, reference, note, by_user_id, by_name, at';

/** Moves the share of a payment or refund that `allocations` make up. A partial share splits it. */
async function transferEntry(
  client: DatabaseClient,
  entryId: string,
  allocations: Allocation[],
  customerId: string,
): Promise<void> {
  const values = [entryId, customerId, sumAmounts(allocations)];
  const rowCount = await client.executeStatement(
    'UPDATE payments SET customer_id = $2 WHERE id = $1 AND amount = $3',
    values,
  );
  if (rowCount === 0) {
    await client.executeStatement(
      `WITH source AS (UPDATE payments SET amount = amount - $3 WHERE id = $1 RETURNING *),
       share AS (
         INSERT INTO payments (customer_id, amount, ${COPIED_COLUMNS})
         SELECT $2, $3, ${COPIED_COLUMNS} FROM source RETURNING id
       )
       UPDATE payment_allocations
       SET payment_id = CASE payment_id WHEN $1 THEN share.id ELSE payment_id END,
         refund_id = CASE refund_id WHEN $1 THEN share.id ELSE refund_id END
       FROM share WHERE payment_allocations.id = ANY ($4)`,
      [...values, allocations.map(({ id }) => id)],
    );
  }
}

export async function transferAllocations(
  client: DatabaseClient,
  allocations: Allocation[],
  customerId: string,
): Promise<void> {
  for (const key of ['paymentId', 'refundId'] as const) {
    for (const entryId of new Set(allocations.flatMap((allocation) => allocation[key] ?? []))) {
      const entryAllocations = allocations.filter((allocation) => allocation[key] === entryId);
      await transferEntry(client, entryId, entryAllocations, customerId);
    }
  }
}

/** Moves every invoice and payment of the jobs of `customerId` to that customer. */
export async function transferJobLedgers(
  client: DatabaseClient,
  customerId: string,
): Promise<void> {
  const condition = 'job_id IN (SELECT id FROM jobs WHERE customer_id = $1)';
  await client.executeStatement(`UPDATE invoices SET customer_id = $1 WHERE ${condition}`, [
    customerId,
  ]);
  const allocations = await client.queryRows<Allocation>(
    `SELECT * FROM payment_allocations WHERE ${condition}`,
    [customerId],
  );
  await transferAllocations(client, allocations, customerId);
}
