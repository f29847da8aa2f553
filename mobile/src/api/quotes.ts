import { createListKey } from './query-keys';
import type {
  CustomerQuoteState,
  Job,
  OwnQuote,
  OwnQuoteBookingInput,
  QuoteBookingInput,
  QuoteInput,
  QuoteState,
  QuoteSummary,
  QuoteUpdate,
  TrackedQuoteBookingInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ListFilter, type PagedQuery, usePagedQuery } from './use-api-query';

export function useQuotes(filter: ListFilter<'listQuotes'>): PagedQuery<QuoteSummary> {
  return usePagedQuery(createListKey('job', 'quotes', filter), (api, cursor) =>
    api.GET('/quotes', { params: { query: { ...filter, cursor } } }),
  );
}

export function useOwnQuotes(): PagedQuery<OwnQuote> {
  return usePagedQuery(createListKey('job', 'own-quotes'), (api, cursor) =>
    api.GET('/me/quotes', { params: { query: { cursor } } }),
  );
}

export function useCreateQuote(): ApiMutation<QuoteInput, Job> {
  return useApiMutation(['job', 'customer'], (api, body, header) =>
    api.POST('/quotes', { body, params: { header } }),
  );
}

export function useUpdateQuote(id: string): ApiMutation<QuoteUpdate, Job> {
  return useApiMutation(['job', 'customer'], (api, body) =>
    api.PATCH('/quotes/{id}', { body, params: { path: { id } } }),
  );
}

export function useMarkQuoteLost(id: string): ApiMutation<string, Job> {
  return useApiMutation(['job', 'booking'], (api, reason) =>
    api.POST('/quotes/{id}/loss', { body: { reason }, params: { path: { id } } }),
  );
}

export function useReopenQuote(id: string): ApiMutation<void, Job> {
  return useApiMutation(['job'], (api) =>
    api.DELETE('/quotes/{id}/loss', { params: { path: { id } } }),
  );
}

export function useBookQuote(id: string): ApiMutation<QuoteBookingInput, QuoteState> {
  return useApiMutation(['job', 'booking', 'customer'], (api, body, header) =>
    api.POST('/quotes/{id}/booking', { body, params: { path: { id }, header } }),
  );
}

export function useBookOwnQuote(id: string): ApiMutation<OwnQuoteBookingInput, CustomerQuoteState> {
  return useApiMutation(['job', 'booking'], (api, body, header) =>
    api.POST('/me/quotes/{id}/booking', { body, params: { path: { id }, header } }),
  );
}

export function useBookTrackedQuote(
  token: string,
): ApiMutation<TrackedQuoteBookingInput, CustomerQuoteState> {
  return useApiMutation(['job', 'booking'], (api, body, header) =>
    api.POST('/tracking/{token}/booking', { body, params: { path: { token }, header } }),
  );
}

export function useCancelTrackedQuoteBooking(token: string): ApiMutation<void, unknown> {
  return useApiMutation(['job', 'booking'], (api) =>
    api.DELETE('/tracking/{token}/booking', { params: { path: { token } } }),
  );
}
