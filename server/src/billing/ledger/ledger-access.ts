import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { lockCustomer, requireCustomer } from '../../customers/customers.repository.js';
import { lockJob, requireJob } from '../../jobs/job-access.js';
import type { JobRow } from '../../jobs/jobs.repository.js';

/**
 * Locks the customer of the record that `loadRecord` returns, which serializes every write to that
 * customer's invoices and payments. Publishes the customer's change, and returns the current record.
 */
export async function lockLedger<Row extends { customerId: string }>(
  client: DatabaseClient,
  staff: Staff,
  loadRecord: () => Promise<Row>,
): Promise<Row> {
  const { customerId } = await loadRecord();
  await lockCustomer(client, staff.garageId, customerId);
  const record = await loadRecord();
  if (record.customerId !== customerId) {
    // The previous lock holder moved the record to another customer.
    return lockLedger(client, staff, loadRecord);
  }
  await publishChange(client, 'customer', customerId, [staff.garageId]);
  return record;
}

export async function lockCustomerLedger(
  client: DatabaseClient,
  staff: Staff,
  customerId: string,
): Promise<void> {
  await lockLedger(client, staff, async () => {
    await requireCustomer(client, staff.garageId, customerId);
    return { customerId };
  });
}

/** Locks the customer of `jobId`, then the job. */
export async function lockJobLedger(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
): Promise<JobRow> {
  await lockLedger(client, staff, () => requireJob(client, staff, jobId));
  return lockJob(client, staff, jobId);
}
