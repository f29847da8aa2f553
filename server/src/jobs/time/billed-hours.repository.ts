import type { DatabaseClient } from '../../common/database/database-client.js';

const INSERT_BILLED_HOURS =
  'INSERT INTO billed_hours (invoice_id, location_id, date, mechanic_id, is_group_mechanic, hours)';

/** Attributes each labour line of `invoiceId` to its group's mechanic, or else to the job's. */
export async function insertBilledHours(client: DatabaseClient, invoiceId: string): Promise<void> {
  await client.executeStatement(
    `${INSERT_BILLED_HOURS}
     SELECT invoices.id, invoices.location_id, issue_date,
       coalesce(line_groups.mechanic_id, jobs.mechanic_id), line_groups.mechanic_id IS NOT NULL, sum(qty)
     FROM invoices
     JOIN jobs ON jobs.id = invoices.job_id
     CROSS JOIN jsonb_to_recordset(lines) AS line (kind text, qty numeric, "groupId" uuid)
     LEFT JOIN line_groups ON line_groups.job_id = jobs.id AND line_groups.id = "groupId"
     WHERE invoices.id = $1 AND line.kind = 'labour'
     GROUP BY invoices.id, jobs.id, line_groups.mechanic_id`,
    [invoiceId],
  );
}

export async function reverseBilledHours(
  client: DatabaseClient,
  invoiceId: string,
  date: string,
): Promise<void> {
  await client.executeStatement(
    `${INSERT_BILLED_HOURS}
     SELECT invoice_id, location_id, $2, mechanic_id, is_group_mechanic, -hours
     FROM billed_hours WHERE invoice_id = $1`,
    [invoiceId, date],
  );
}

/** Skips the hours of a group that has its own mechanic. */
export async function reassignBilledHours(
  client: DatabaseClient,
  jobId: string,
  mechanicId: string | null,
): Promise<void> {
  await client.executeStatement(
    `UPDATE billed_hours SET mechanic_id = $2
     WHERE invoice_id IN (SELECT id FROM invoices WHERE job_id = $1) AND NOT is_group_mechanic`,
    [jobId, mechanicId],
  );
}
