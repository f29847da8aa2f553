import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import { isRejection } from './api-error';
import { type ApiClient, type ApiResponse, readData } from './client';
import { invalidateResource } from './query-keys';
import type { LiveResource } from './schema.generated';

/** Throws `ApiError`. `Button` and `FormScreen` show its progress and its error. */
export type ApiMutation<Input, Output> = (input: Input) => Promise<Output>;

/**
 * Resolves after the visible queries of `changedResources` have been refetched.
 * The idempotency key stays the same across retries until the server has answered.
 */
export function useApiMutation<Input, Output>(
  changedResources: LiveResource[],
  sendRequest: (
    api: ApiClient,
    input: Input,
    header: { 'Idempotency-Key': string },
  ) => ApiResponse<Output>,
): ApiMutation<Input, Output> {
  const { api, queryClient } = useAppRuntime();
  const idempotencyKeyRef = useRef<string | null>(null);

  async function completeAction(): Promise<void> {
    idempotencyKeyRef.current = null;
    await Promise.all(
      changedResources.map((resource) => invalidateResource(queryClient, resource)),
    );
  }

  return async (input) => {
    const idempotencyKey = idempotencyKeyRef.current ?? randomUUID();
    idempotencyKeyRef.current = idempotencyKey;
    try {
      const output = await readData(sendRequest(api, input, { 'Idempotency-Key': idempotencyKey }));
      await completeAction();
      return output;
    } catch (error) {
      if (isRejection(error)) {
        void completeAction();
      }
      throw error;
    }
  };
}
