import { createDetailKey, createListKey } from './query-keys';
import type { OwnBooking, OwnBookingInput } from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  applyListFallback,
  type ListFilter,
  type PagedQuery,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

export function useOwnBookings(filter: ListFilter<'listOwnBookings'>): PagedQuery<OwnBooking> {
  return usePagedQuery(createListKey('booking', 'own', filter), (api, cursor) =>
    api.GET('/me/bookings', { params: { query: { ...filter, cursor } } }),
  );
}

/** Falls back to the cached list item, so the detail and Home are consistent offline. */
export function useOwnBooking(id: string): ApiQuery<OwnBooking> {
  const listQuery = useOwnBookings({ period: 'upcoming' });
  const listedBooking = listQuery.data?.find((booking) => booking.id === id);
  const query = useApiQuery(createDetailKey('booking', id, 'own'), (api) =>
    api.GET('/me/bookings/{id}', { params: { path: { id } } }),
  );
  return applyListFallback(query, listQuery, listedBooking);
}

/** The URL is relative to the API's address, and needs no session. */
export function useGetCalendarLink(id: string): ApiMutation<void, { url: string }> {
  return useApiMutation([], (api) =>
    api.GET('/me/bookings/{id}/calendar-link', { params: { path: { id } } }),
  );
}

export function useRequestBooking(): ApiMutation<OwnBookingInput, OwnBooking> {
  return useApiMutation(['booking', 'garage'], (api, body, header) =>
    api.POST('/me/bookings', { body, params: { header } }),
  );
}

export function useRescheduleOwnBooking(id: string): ApiMutation<{ start: string }, OwnBooking> {
  return useApiMutation(['booking'], (api, body) =>
    api.PATCH('/me/bookings/{id}', { body, params: { path: { id } } }),
  );
}

export function useCancelOwnBooking(id: string): ApiMutation<void, OwnBooking> {
  return useApiMutation(['booking'], (api) =>
    api.POST('/me/bookings/{id}/status', {
      body: { status: 'cancelled' },
      params: { path: { id } },
    }),
  );
}
