import { createListKey } from './query-keys';
import type {
  Booking,
  BookingDetail,
  BookingInput,
  BookingStatus,
  BookingUpdate,
  DayLoad,
  GuestMatch,
} from './schema.generated';
import { useAllPages } from './use-all-pages';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import {
  type ApiQuery,
  type ListFilter,
  type PagedQuery,
  type QueryOptions,
  useApiQuery,
  usePagedQuery,
} from './use-api-query';

const PAGE_SIZE = 100;

export interface BookingOverrides {
  shouldOverbook?: boolean;
  shouldIgnoreHours?: boolean;
}

function useBookings(filter: ListFilter<'listBookings'>): PagedQuery<Booking> {
  return usePagedQuery(createListKey('booking', 'bookings', filter), (api, cursor) =>
    api.GET('/bookings', { params: { query: { ...filter, cursor, limit: PAGE_SIZE } } }),
  );
}

/** Undefined until the query has data. */
export function useHasBookings(): boolean | undefined {
  const { data } = useApiQuery(createListKey('booking', 'first'), (api) =>
    api.GET('/bookings', { params: { query: { limit: 1 } } }),
  );
  return data && data.items.length > 0;
}

export function useBookingRequests(locationId: string | undefined): PagedQuery<Booking> {
  return useBookings({ locationId, status: 'requested' });
}

/** Loads every page, because a partial day would show occupied times as free. */
export function useDayBookings(locationId: string | undefined, date: string): PagedQuery<Booking> {
  return useAllPages(useBookings({ locationId, date }));
}

export function useDayLoads(
  query: ListFilter<'listDayLoads'>,
  options?: QueryOptions,
): ApiQuery<{ items: DayLoad[] }> {
  return useApiQuery(
    createListKey('day_load', 'range', query),
    (api) => api.GET('/day-loads', { params: { query } }),
    options,
  );
}

export function useBooking(id: string): ApiQuery<BookingDetail> {
  // `freeBayCount` depends on other bookings, so every booking event invalidates the query.
  return useApiQuery(createListKey('booking', 'detail', { id }), (api) =>
    api.GET('/bookings/{id}', { params: { path: { id } } }),
  );
}

export function useCreateBooking(): ApiMutation<BookingInput, Booking> {
  return useApiMutation(['booking', 'customer'], (api, body, header) =>
    api.POST('/bookings', { body, params: { header } }),
  );
}

export function useRescheduleBooking(id: string): ApiMutation<BookingUpdate, Booking> {
  return useApiMutation(['booking'], (api, body) =>
    api.PATCH('/bookings/{id}', { body, params: { path: { id } } }),
  );
}

export function useChangeBookingStatus({
  id,
  start,
}: Booking): ApiMutation<
  BookingOverrides & { status: BookingStatus; match?: GuestMatch },
  Booking
> {
  return useApiMutation(['booking'], (api, input) =>
    api.POST('/bookings/{id}/status', {
      body: { ...input, expectedStart: start },
      params: { path: { id } },
    }),
  );
}
