import type { JobAccess } from './customer-jobs';
import { createDetailKey } from './query-keys';
import type { CustomerJob, Estimate, Job } from './schema.generated';
import { type ApiQuery, replaceQueryData, useApiQuery } from './use-api-query';

/** Requests `version` unless `job` embeds it. Staff pass no `access`. */
export function useEstimateVersion(
  job: Job | CustomerJob,
  version: number,
  access?: JobAccess,
): ApiQuery<{ items: Estimate[] }> {
  const embeddedEstimate = job.estimates.find((estimate) => estimate.version === version);
  const versionQuery = useApiQuery<{ items: Estimate[] }>(
    [...createDetailKey('job', job.id, 'estimate'), version],
    (api) => {
      const query = { version };
      if (!access) {
        return api.GET('/jobs/{id}/estimates', { params: { path: { id: job.id }, query } });
      }
      return 'id' in access
        ? api.GET('/me/jobs/{id}/estimates', { params: { path: access, query } })
        : api.GET('/tracking/{token}/estimates', { params: { path: access, query } });
    },
    { enabled: !embeddedEstimate },
  );
  return embeddedEstimate
    ? replaceQueryData(versionQuery, { items: [embeddedEstimate] })
    : versionQuery;
}
