import { createQuerySerializer } from 'openapi-fetch';
import { useState } from 'react';
import { ApiError } from '@/api/api-error';
import type { ImportQuestion, ImportResult } from '@/api/schema.generated';
import { sendUpload } from '@/api/upload';
import { type UploadMutationContext, useUploadMutation } from '@/api/use-upload-mutation';
import { useAppRuntime } from '@/context/app-runtime';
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

export interface ImportState {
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

export function useImport({ path, query }: ImportTarget): ImportState {
  const { services, queryClient } = useAppRuntime();
  const { documentGateway } = services;
  const [results, setResults] = useState<ImportResult[]>([]);

  async function sendRequest(
    { file, answers, dryRun }: ImportRequest,
    context: UploadMutationContext,
  ): Promise<void> {
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError('IMPORT_TOO_LARGE', 413);
    }
    const result = await sendUpload<ImportResult>(
      {
        path: `${path}?${createQuerySerializer()({ ...query, ...answers, dryRun })}`,
        sendFile: (request) => documentGateway.uploadDocument(file.uri, request),
        sizeErrorCode: 'IMPORT_TOO_LARGE',
      },
      context,
    );
    setResults((previousResults) => [...previousResults, result]);
    if (!dryRun) {
      void queryClient.invalidateQueries();
    }
  }

  const { mutation, progress } = useUploadMutation(sendRequest);
  const { mutate, variables: request, error, isSuccess } = mutation;

  return {
    request,
    result: results.at(-1),
    questions: results[0]?.questions ?? [],
    progress,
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
