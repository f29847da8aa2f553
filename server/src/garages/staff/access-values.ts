import type { Staff } from '../../common/access/session.js';
import type { AuditedValues } from '../../common/audit/audit-rules.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { listLocationsById } from '../locations/locations.repository.js';

/** Returns the audited values of a member or invite. The email is omitted: account deletion erases it. */
export async function getAccessValues(
  client: DatabaseClient,
  { role, locationIds }: Pick<Staff, 'role' | 'locationIds'>,
): Promise<AuditedValues> {
  const locations = await listLocationsById(client, locationIds);
  return { role, locationNames: locations.map(({ name }) => name) };
}
