import type { DatabaseClient } from '../../common/database/database-client.js';
import { createJobRemindersSql } from '../../customers/reminders/next-service.repository.js';
import type { BilledWork, DetailSources } from './invoice-detail-rules.js';

/** As in `createInspectionReport`, a finding is visible once it is shared or has a line in `estimates`. */
export function getDetailSources(
  client: DatabaseClient,
  jobId: string,
  { lines, estimates }: BilledWork,
): Promise<DetailSources> {
  const sentLineIds = estimates.flatMap((estimate) => estimate.lines.map(({ id }) => id));
  return client.queryRow(
    `SELECT garages.invoice_title AS title, garages.invoice_footer AS footer,
       garages.payment_instructions, garages.payment_url,
       jobs.complaint, jobs.work_done, jobs.purchase_order, jobs.stage, jobs.stage_changed_at,
       jobs.is_open, jobs.odometer_in, jobs.odometer_unit,
       (SELECT name FROM customers WHERE id = jobs.customer_id) AS customer_name,
       (SELECT time_zone FROM locations WHERE id = jobs.location_id),
       (SELECT coalesce(json_agg(json_build_object('name', name, 'rating', rating, 'note', note)
          ORDER BY rating <> 'urgent', sequence_number), '[]')
        FROM inspection_items
        WHERE job_id = $1 AND rating IN ('urgent', 'advisory')
          AND (line_item_id = ANY ($2) OR EXISTS (SELECT FROM shared_inspections WHERE job_id = $1))
          AND (line_item_id = ANY ($3)) IS NOT TRUE) AS advisories,
       ${createJobRemindersSql('$1')} AS reminders
     FROM jobs JOIN garages ON garages.id = jobs.garage_id
     WHERE jobs.id = $1`,
    [jobId, sentLineIds, lines.map(({ id }) => id)],
  );
}
