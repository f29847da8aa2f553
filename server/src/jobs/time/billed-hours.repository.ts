import { getCalendarDate } from '../../common/calendar.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { getJobTimeZone } from '../job-views.repository.js';
import type { JobRow } from '../jobs.repository.js';

const INSERT_BILLED_HOURS =
  'INSERT INTO billed_hours (invoice_id, location_id, date, mechanic_id, is_group_mechanic, hours)';

const IS_JOB_LABOUR =
  'invoice_id IN (SELECT id FROM invoices WHERE job_id = $1) AND NOT is_group_mechanic';

/** Attributes each labour line of `invoiceId` to its group's mechanic, or else to the job's. */
export async function insertBilledHours(client: DatabaseClient, invoiceId: string): Promise<void> {
  await client.executeStatement(
    {
      name: 'insert_billed_hours',
      text: `${INSERT_BILLED_HOURS}
       SELECT invoices.id, invoices.location_id, issue_date,
         coalesce(line_groups.mechanic_id, jobs.mechanic_id), line_groups.mechanic_id IS NOT NULL, sum(qty)
       FROM invoices
       JOIN jobs ON jobs.id = invoices.job_id
       CROSS JOIN jsonb_to_recordset(lines) AS line (kind text, qty numeric, "groupId" uuid)
       LEFT JOIN line_groups ON line_groups.job_id = jobs.id AND line_groups.id = "groupId"
       WHERE invoices.id = $1 AND line.kind = 'labour'
       GROUP BY invoices.id, jobs.id, line_groups.mechanic_id`,
    },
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
     SELECT invoice_id, location_id, $2, mechanic_id, is_group_mechanic, -sum(hours)
     FROM billed_hours WHERE invoice_id = $1
     GROUP BY invoice_id, location_id, mechanic_id, is_group_mechanic HAVING sum(hours) <> 0`,
    [invoiceId, date],
  );
}

/**
 * Moves the hours of `job.mechanicId` to `newMechanicId` with two rows of the current date, so that
 * an earlier period keeps them. Hours without a mechanic are updated instead, and keep their date.
 */
export async function reassignBilledHours(
  client: DatabaseClient,
  job: JobRow,
  newMechanicId: string | null,
): Promise<void> {
  if (job.mechanicId === null) {
    await client.executeStatement(
      `UPDATE billed_hours SET mechanic_id = $2 WHERE ${IS_JOB_LABOUR} AND mechanic_id IS NULL`,
      [job.id, newMechanicId],
    );
    return;
  }
  const date = getCalendarDate(client.clock.getCurrentTime(), await getJobTimeZone(client, job));
  await client.executeStatement(
    `${INSERT_BILLED_HOURS}
     SELECT invoice_id, location_id, $4, staff_id, false, factor * sum(hours)
     FROM billed_hours CROSS JOIN (VALUES ($2::uuid, -1), ($3::uuid, 1)) AS factors (staff_id, factor)
     WHERE ${IS_JOB_LABOUR} AND mechanic_id = $2
     GROUP BY invoice_id, location_id, staff_id, factor HAVING sum(hours) <> 0`,
    [job.id, job.mechanicId, newMechanicId, date],
  );
}
