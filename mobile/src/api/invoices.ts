import { createDetailKey, createListKey } from './query-keys';
import type {
  Invoice,
  InvoiceSummary,
  operations,
  PaymentInput,
  UnpaidTotal,
  VoidInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export type InvoiceInput =
  operations['createInvoice']['requestBody']['content']['application/json'];

export function useInvoices(filter: ListFilter<'listInvoices'>): PagedQuery<InvoiceSummary> {
  return usePagedQuery(createListKey('invoice', 'invoices', filter), (api, cursor) =>
    api.GET('/invoices', { params: { query: { ...filter, cursor } } }),
  );
}

export function useUnpaidTotal(query: ListFilter<'getUnpaidTotal'>): ApiQuery<UnpaidTotal> {
  return useApiQuery(createListKey('invoice', 'unpaidTotal', query), (api) =>
    api.GET('/invoices/unpaid-total', { params: { query } }),
  );
}

export function useInvoice(id: string): ApiQuery<Invoice> {
  return useApiQuery(createDetailKey('invoice', id), (api) =>
    api.GET('/invoices/{id}', { params: { path: { id } } }),
  );
}

export function useCreateInvoice(jobId: string): ApiMutation<InvoiceInput, Invoice> {
  return useApiMutation(['invoice', 'job', 'part'], (api, body, header) =>
    api.POST('/jobs/{id}/invoice', { body, params: { path: { id: jobId }, header } }),
  );
}

export function useRecordPayment(id: string): ApiMutation<PaymentInput, Invoice> {
  return useApiMutation(['invoice', 'job'], (api, body, header) =>
    api.POST('/invoices/{id}/payments', { body, params: { path: { id }, header } }),
  );
}

export function useVoidInvoice(id: string): ApiMutation<VoidInput, Invoice> {
  return useApiMutation(['invoice', 'job'], (api, body, header) =>
    api.POST('/invoices/{id}/void', { body, params: { path: { id }, header } }),
  );
}
