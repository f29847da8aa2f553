import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { type ApiResponse, readData } from './client';
import type { JobAccess } from './customer-jobs';
import { createDetailKey } from './query-keys';
import type { ApprovalPreview } from './schema.generated';
import type { ApiQuery } from './use-api-query';

export type EstimateAccess = JobAccess | 'staff';

/** Keeps the previous totals while a changed selection loads. An empty list sends no request. */
export function useApprovalPreview(
  access: EstimateAccess,
  id: string,
  declinedLineIds: string[],
): ApiQuery<ApprovalPreview> {
  const { api } = useAppRuntime();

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

  return useQuery({
    queryKey: [...createDetailKey('job', id, 'approval-preview'), declinedLineIds],
    queryFn: () => readData(requestPreview()),
    enabled: declinedLineIds.length > 0,
    placeholderData: keepPreviousData,
  });
}
