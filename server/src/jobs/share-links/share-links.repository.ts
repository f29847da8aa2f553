import type { DatabaseClient } from '../../common/database/database-client.js';
import { type JobView, SELECT_JOB_VIEWS } from '../job-views.repository.js';

/** Returns the job's existing token, or stores and returns `newToken` when it has none. */
export async function upsertShareToken(
  client: DatabaseClient,
  jobId: string,
  newToken: string,
): Promise<string> {
  const { token } = await client.queryRow<{ token: string }>(
    `INSERT INTO share_links (job_id, token) VALUES ($1, $2)
     ON CONFLICT (job_id) DO UPDATE SET token = share_links.token
     RETURNING token`,
    [jobId, newToken],
  );
  return token;
}

export function findJobByShareToken(
  client: DatabaseClient,
  token: string,
): Promise<JobView | undefined> {
  return client.queryOptionalRow(
    `${SELECT_JOB_VIEWS} WHERE jobs.id = (SELECT job_id FROM share_links WHERE token = $1)`,
    [token],
  );
}

export async function deleteShareLinks(client: DatabaseClient, jobIds: string[]): Promise<void> {
  await client.executeStatement('DELETE FROM share_links WHERE job_id = ANY ($1)', [jobIds]);
}
