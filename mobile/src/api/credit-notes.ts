import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '@/context/app-runtime';
import { readData } from './client';
import { createDetailKey } from './query-keys';
import type { CreditNoteInput, CreditPreview, CreditSelection, Invoice } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import type { ApiQuery, QueryOptions } from './use-api-query';

export function useCreateCreditNote(id: string): ApiMutation<CreditNoteInput, Invoice> {
  return useApiMutation(['customer', 'invoice', 'job'], (api, body, header) =>
    api.POST('/invoices/{id}/credit-notes', { body, params: { path: { id }, header } }),
  );
}

/** Sends no request while `body` is null. */
export function useCreditPreview(
  id: string,
  body: CreditSelection | null,
  options: QueryOptions,
): ApiQuery<CreditPreview> {
  const { api } = useAppRuntime();
  const params = { path: { id } };
  return useQuery({
    queryKey: [...createDetailKey('invoice', id, 'credit-preview'), body],
    queryFn: body
      ? () => readData(api.POST('/invoices/{id}/credit-notes/preview', { body, params }))
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...options,
  });
}
