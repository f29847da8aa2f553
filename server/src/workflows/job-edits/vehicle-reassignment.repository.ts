import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../../jobs/jobs.repository.js';

/** True if `job.vehicleId` has another job, a booking, or a previous or later owner. */
export function hasOtherRecords(client: DatabaseClient, job: JobRow): Promise<boolean> {
  return client.hasRows(
    `SELECT FROM jobs WHERE vehicle_id = $1 AND id <> $2
     UNION ALL SELECT FROM bookings WHERE vehicle_id = $1
     UNION ALL SELECT FROM vehicles WHERE previous_vehicle_id = $1
     UNION ALL SELECT FROM vehicles WHERE id = $1 AND previous_vehicle_id IS NOT NULL
     LIMIT 1`,
    [job.vehicleId, job.id],
  );
}
