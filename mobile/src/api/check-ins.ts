import { createDetailKey } from './query-keys';
import type { CheckIn, CheckInUpdate, SignatureInput } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

export function useCheckIn(id: string): ApiQuery<CheckIn> {
  return useApiQuery(createDetailKey('job', id, 'check_in'), (api) =>
    api.GET('/jobs/{id}/check-in', { params: { path: { id } } }),
  );
}

export function useUpdateCheckIn(id: string): ApiMutation<CheckInUpdate, CheckIn> {
  return useApiMutation(['job'], (api, body) =>
    api.PATCH('/jobs/{id}/check-in', { body, params: { path: { id } } }),
  );
}

export function useSignCheckIn(id: string): ApiMutation<SignatureInput, CheckIn> {
  return useApiMutation(['job'], (api, body) =>
    api.PUT('/jobs/{id}/check-in/signature', { body, params: { path: { id } } }),
  );
}

export function useDeleteSignature(id: string): ApiMutation<void, CheckIn> {
  return useApiMutation(['job'], (api) =>
    api.DELETE('/jobs/{id}/check-in/signature', { params: { path: { id } } }),
  );
}
