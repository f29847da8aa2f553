import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import type { LiveResource } from '../../common/live-events/live-events.schemas.js';

/** Per garage row. Each event also makes the app refetch its lists. */
const MAX_RECORD_EVENT_COUNT = 10;

/** Publishes a change of each garage row in `vehicleIds`, its customer, and its newest records. */
export async function publishGarageVehicleChanges(
  client: DatabaseClient,
  vehicleIds: string[],
): Promise<void> {
  const events = await client.queryRows<{
    resource: LiveResource;
    id: string;
    topics: (string | null)[];
  }>(
    `SELECT events.* FROM vehicles, LATERAL (
       VALUES ('vehicle', vehicles.id, ARRAY[garage_id]),
         ('customer', garage_customer_id, ARRAY[garage_id])
       UNION ALL
       (SELECT 'job', id, ARRAY[location_id, id, get_job_user_id(id)]
        FROM jobs WHERE vehicle_id = vehicles.id
        ORDER BY is_open DESC, sequence_number DESC LIMIT $2)
       UNION ALL
       (SELECT 'booking', bookings.id, ARRAY[location_id, linked_user_id]
        FROM bookings JOIN customers ON customers.id = customer_id WHERE vehicle_id = vehicles.id
        ORDER BY starts_at DESC LIMIT $2)
     ) AS events (resource, id, topics)
     WHERE vehicles.id = ANY ($1) AND garage_id IS NOT NULL`,
    [vehicleIds, MAX_RECORD_EVENT_COUNT],
  );
  for (const { resource, id, topics } of events) {
    await publishChange(client, resource, id, topics);
  }
}
