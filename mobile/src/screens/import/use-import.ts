import { useMutation } from '@tanstack/react-query';
import { createQuerySerializer } from 'openapi-fetch';
import { useState } from 'react';
import { ApiError } from '@/api/api-error';
import type { ImportQuestion, ImportResult } from '@/api/schema.generated';
import { sendUpload } from '@/api/upload';
import { useAppRuntime, useSession } from '@/context/app-runtime';
import type { PickedDocument } from '@/platform/app-services';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export interface ImportTarget {
  path: string;
  query: Record<string, string | undefined>;
}

interface ImportRequest {
  file: PickedDocument;
  answers: Partial<Record<ImportQuestion['parameter'], string>>;
  dryRun: boolean;
}

export interface ImportFlow {
  /** The latest request. */
  request: ImportRequest | undefined;
  /** The latest response for the selected file. */
  result: ImportResult | undefined;
  /** Includes the answered ones, so that an answer can be changed. */
  questions: ImportQuestion[];
  /** A fraction from 0 to 1, or null while no request is running. */
  progress: number | null;
  error: Error | null;
  isComplete: boolean;
  selectFile: () => Promise<void>;
  /** Repeats the latest request with `changes`. */
  resendFile: (changes?: Partial<ImportRequest>) => void;
}

export function useImport({ path, query }: ImportTarget): ImportFlow {
  const runtime = useAppRuntime();
  const { documentGateway } = runtime.services;
  const session = useSession();
  const [progress, reportProgress] = useState(0);
  const [results, setResults] = useState<ImportResult[]>([]);

  async function sendRequest({ file, answers, dryRun }: ImportRequest): Promise<ImportResult> {
    if (!session) {
      throw new ApiError('UNAUTHENTICATED', 401);
    }
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError('IMPORT_TOO_LARGE', 413);
    }
    reportProgress(0);
    return sendUpload<ImportResult>(
      {
        path: `${path}?${createQuerySerializer()({ ...query, ...answers, dryRun })}`,
        sendFile: (request) => documentGateway.uploadDocument(file.uri, request),
        sizeErrorCode: 'IMPORT_TOO_LARGE',
      },
      { ...runtime, session, reportProgress },
    ).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('NETWORK_ERROR');
    });
  }

  const {
    mutate,
    variables: request,
    error,
    isPending,
    isSuccess,
  } = useMutation({
    // Without a connection the upload fails immediately. The default mode would pause it.
    networkMode: 'always',
    gcTime: 0,
    mutationFn: sendRequest,
    onSuccess(result, { dryRun }) {
      setResults((previousResults) => [...previousResults, result]);
      if (!dryRun) {
        void runtime.queryClient.invalidateQueries();
      }
    },
  });

  return {
    request,
    result: results.at(-1),
    questions: results[0]?.questions ?? [],
    progress: isPending ? progress : null,
    error,
    isComplete: isSuccess && !request.dryRun,
    async selectFile() {
      const file = await documentGateway.pickDocument();
      if (file) {
        setResults([]);
        mutate({ file, answers: {}, dryRun: true });
      }
    },
    resendFile: (changes) => request && mutate({ ...request, ...changes }),
  };
}
