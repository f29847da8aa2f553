import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { createDetailKey } from './query-keys';
import type {
  DirectApproval,
  Estimate,
  Job,
  WorkPreview,
  RecordedResponse,
} from './schema.generated';
import type { ApiQuery } from './use-api-query';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useSendEstimate(jobId: string): ApiMutation<{ note?: string }, Estimate> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/estimate/send', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useRecordEstimateResponse(id: string): ApiMutation<RecordedResponse, Estimate> {
  return useApiMutation(['job', 'part'], (api, body, header) =>
    api.POST('/estimates/{id}/response', { body, params: { path: { id }, header } }),
  );
}

export function useRecordDirectApproval(jobId: string): ApiMutation<DirectApproval, Estimate> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/estimate/approval', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useReviseEstimate(jobId: string): ApiMutation<void, Job> {
  return useApiMutation(['job', 'part'], (api, _input, header) =>
    api.POST('/jobs/{id}/estimate/revision', { params: { path: { id: jobId }, header } }),
  );
}

export function useApplyCurrentTaxes(jobId: string): ApiMutation<void, Job> {
  return useApiMutation(['job'], (api) =>
    api.POST('/jobs/{id}/taxes', { params: { path: { id: jobId } } }),
  );
}

/** Prices the approved work plus `groupIds`. Keeps the previous result while a new one loads. */
export function useWorkPreview(jobId: string, groupIds: string[]): ApiQuery<WorkPreview> {
  const { api } = useAppRuntime();
  const request = { body: { groupIds }, params: { path: { id: jobId } } };
  return useQuery({
    queryKey: [...createDetailKey('job', jobId, 'work-preview'), groupIds],
    queryFn: () => readData(api.POST('/jobs/{id}/estimate/preview', request)),
    placeholderData: keepPreviousData,
    // A cached result would show the total from before the latest edit.
    gcTime: 0,
  });
}
