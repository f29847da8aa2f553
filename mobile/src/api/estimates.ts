import type { Estimate, RecordedResponse } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useSendEstimate(jobId: string): ApiMutation<{ note?: string }, Estimate> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/jobs/{id}/estimate/send', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useRecordEstimateResponse(id: string): ApiMutation<RecordedResponse, Estimate> {
  return useApiMutation(['job'], (api, body, header) =>
    api.POST('/estimates/{id}/response', { body, params: { path: { id }, header } }),
  );
}
