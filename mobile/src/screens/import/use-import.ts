import { createQuerySerializer } from 'openapi-fetch';
import { useState } from 'react';
import { ApiError } from '@/api/api-error';
import type { ImportKind } from '@/api/imports';
import type { ImportField, ImportQuestion, ImportResult } from '@/api/schema.generated';
import { sendUpload } from '@/api/upload';
import { type UploadMutationContext, useUploadMutation } from '@/api/use-upload-mutation';
import { useAppRuntime } from '@/context/app-runtime';
import type { PickedDocument } from '@/platform/app-services';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Covers parsing and storing the file. Equals the read timeout of nginx and of the native upload. */
const RESPONSE_TIMEOUT_MS = 60_000;

export interface ImportTarget {
  kind: ImportKind;
  path: string;
  query: Record<string, string | undefined>;
}

interface ImportRequest {
  file: PickedDocument;
  sheet?: string;
  /** Overrides the target's `locationId`. */
  locationId?: string;
  /** Overrides the proposed columns. Null assigns no column. */
  columns: Partial<Record<ImportField, string[] | null>>;
  answers: Partial<Record<ImportQuestion['parameter'], string>>;
  shouldUpdateExisting?: boolean;
  dryRun: boolean;
}

export interface ImportState {
  kind: ImportKind;
  /** The latest request. */
  request: ImportRequest | undefined;
  /** The latest response for the selected file. */
  result: ImportResult | undefined;
  /** Includes the answered ones, so that an answer can be changed. */
  questions: ImportQuestion[];
  /** The uploaded fraction from 0 to 1, or null while no request is running. */
  progress: number | null;
  error: Error | null;
  isComplete: boolean;
  selectFile: () => Promise<void>;
  selectSheet: (sheet: string) => void;
  assignColumns: (field: ImportField, headers: string[]) => void;
  /** Repeats the latest request with `changes`, as a dry run. */
  previewFile: (changes: Partial<ImportRequest>) => void;
  importFile: () => void;
  retryRequest: () => void;
}

async function uploadImportFile(
  { path, query }: ImportTarget,
  { file, columns, answers, ...options }: ImportRequest,
  context: UploadMutationContext,
): Promise<ImportResult> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) {
    throw new ApiError('IMPORT_TOO_LARGE', 413);
  }
  const parameters = { ...query, ...answers, ...options, columns: JSON.stringify(columns) };
  return sendUpload<ImportResult>(
    {
      path: `${path}?${createQuerySerializer()(parameters)}`,
      sendFile: (request) => context.services.documentGateway.uploadDocument(file.uri, request),
      sizeErrorCode: 'IMPORT_TOO_LARGE',
      responseTimeoutMs: RESPONSE_TIMEOUT_MS,
    },
    context,
  );
}

export function useImport(target: ImportTarget): ImportState {
  const { services, queryClient } = useAppRuntime();
  const [result, setResult] = useState<ImportResult>();
  const [questions, setQuestions] = useState<ImportQuestion[]>([]);

  async function sendRequest(
    request: ImportRequest,
    context: UploadMutationContext,
  ): Promise<void> {
    const response = await uploadImportFile(target, request, context);
    const isAnswered = ({ parameter }: ImportQuestion): boolean =>
      request.answers[parameter] !== undefined &&
      !response.questions.some((question) => question.parameter === parameter);
    setResult(response);
    setQuestions((previousQuestions) => [
      ...previousQuestions.filter(isAnswered),
      ...response.questions,
    ]);
    if (!request.dryRun) {
      void queryClient.invalidateQueries();
    }
  }

  const { mutation, progress } = useUploadMutation(sendRequest);
  const { mutate, variables: request, error, isSuccess, isPending } = mutation;

  function resendFile(changes: Partial<ImportRequest>): void {
    if (request && !isPending) {
      mutate({ ...request, ...changes });
    }
  }

  function previewFile(changes: Partial<ImportRequest>): void {
    resendFile({ ...changes, dryRun: true });
  }

  return {
    kind: target.kind,
    request,
    result,
    questions,
    progress,
    error,
    isComplete: isSuccess && !request.dryRun,
    async selectFile() {
      const file = await services.documentGateway.pickDocument();
      if (file) {
        setResult(undefined);
        mutate({ file, columns: {}, answers: {}, dryRun: true });
      }
    },
    selectSheet: (sheet) => previewFile({ sheet, columns: {}, answers: {} }),
    assignColumns: (field, headers) =>
      previewFile({
        columns: { ...request?.columns, [field]: headers.length > 0 ? headers : null },
        // The `vehicle` answer is a value of the previous vehicle column.
        answers: { ...request?.answers, ...(field === 'vehicle' && { vehicle: undefined }) },
      }),
    previewFile,
    importFile: () => resendFile({ dryRun: false }),
    retryRequest: () => resendFile({}),
  };
}
