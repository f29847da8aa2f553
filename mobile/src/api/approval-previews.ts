import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { hasErrorCode } from './api-error';
import { type ApiResponse, readData } from './client';
import type { JobAccess } from './customer-jobs';
import { invalidateResource } from './query-keys';
import type { ApprovalPreview } from './schema.generated';
import type { ApiQuery } from './use-api-query';

export type EstimateAccess = JobAccess | 'staff';

/** Keeps the previous totals while a changed selection loads. An empty list sends no request. */
export function useApprovalPreview(
  access: EstimateAccess,
  id: string,
  declinedLineIds: string[],
): ApiQuery<ApprovalPreview> {
  const { api, queryClient } = useAppRuntime();

  function requestPreview(): ApiResponse<ApprovalPreview> {
    const body = { declinedLineIds };
    if (access === 'staff') {
      return api.POST('/estimates/{id}/preview', { body, params: { path: { id } } });
    }
    return 'id' in access
      ? api.POST('/me/estimates/{id}/preview', { body, params: { path: { id } } })
      : api.POST('/tracking/{token}/estimates/{id}/preview', {
          body,
          params: { path: { ...access, id } },
        });
  }

  async function loadPreview(): Promise<ApprovalPreview> {
    try {
      return await readData(requestPreview());
    } catch (error) {
      if (hasErrorCode(error, 'ESTIMATE_NOT_PENDING')) {
        // The refetched job replaces `id` before this query reports its error.
        await invalidateResource(queryClient, 'job');
      }
      throw error;
    }
  }

  return useQuery({
    // A version is immutable, so the key is outside the job's and no job event refetches it.
    queryKey: ['approval-preview', id, declinedLineIds],
    queryFn: loadPreview,
    enabled: declinedLineIds.length > 0,
    placeholderData: keepPreviousData,
  });
}
