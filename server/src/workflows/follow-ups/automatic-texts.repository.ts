import { acquireAdvisoryLock } from '../../common/database/advisory-locks.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';

/** Lists the garages with automatic texts, each with its locations where it is 10:00 to 17:59. */
export function listDaytimeGarages(
  client: DatabaseClient,
  now: Date,
): Promise<{ garageId: string; locationIds: string[] }[]> {
  return client.queryRows(
    `SELECT garage_id, array_agg(locations.id) AS location_ids
     FROM garages JOIN locations ON locations.garage_id = garages.id
     WHERE should_text_service_reminders AND closed_at IS NULL
       AND extract(hour FROM to_local_time(time_zone, $1::timestamptz)) BETWEEN 10 AND 17
     GROUP BY garage_id`,
    [now],
  );
}

/** Serializes a garage's automatic texts, so that overlapping runs send each one once. */
export function lockAutomaticTexts(client: DatabaseClient, garageId: string): Promise<void> {
  return acquireAdvisoryLock(client, `automatic_texts:${garageId}`);
}
