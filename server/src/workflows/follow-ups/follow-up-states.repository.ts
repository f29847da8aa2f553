import type { DatabaseClient } from '../../common/database/database-client.js';
import type { FollowUpRow } from './follow-ups.schemas.js';

export async function upsertFollowUpState(
  client: DatabaseClient,
  { id, locationId, date, status, statusDate }: FollowUpRow,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO follow_up_states (source_id, location_id, source_date, status, status_date)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (source_id) DO UPDATE SET source_date = $3, status = $4, status_date = $5`,
    [id, locationId, date, status, statusDate],
  );
}

export async function deleteFollowUpState(client: DatabaseClient, id: string): Promise<void> {
  await client.executeStatement('DELETE FROM follow_up_states WHERE source_id = $1', [id]);
}
