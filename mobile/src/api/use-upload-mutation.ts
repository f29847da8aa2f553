import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type AppRuntime, useAppRuntime, useSession } from '@/context/app-runtime';
import type { Session } from '@/stores/session-store';
import { ApiError } from './api-error';

interface UploadMutation<Input, Output> {
  mutation: UseMutationResult<Output, Error, Input>;
  /** A fraction from 0 to 1, or null while no upload is running. */
  progress: number | null;
}

export type UploadMutationContext = AppRuntime & {
  session: Session;
  reportProgress: (progress: number) => void;
};

/** An upload that is not queued offline. Its error is always an `ApiError`. */
export function useUploadMutation<Input, Output>(
  sendRequest: (input: Input, context: UploadMutationContext) => Promise<Output>,
): UploadMutation<Input, Output> {
  const runtime = useAppRuntime();
  const session = useSession();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    // Without a connection the upload fails immediately. The default mode would pause it.
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(input: Input) {
      if (!session) {
        throw new ApiError('UNAUTHENTICATED', 401);
      }
      setProgress(0);
      const context = { ...runtime, session, reportProgress: setProgress };
      return sendRequest(input, context).catch((error: unknown) => {
        throw error instanceof ApiError ? error : new ApiError('NETWORK_ERROR');
      });
    },
  });

  return { mutation, progress: mutation.isPending ? progress : null };
}
