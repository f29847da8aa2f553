import { createDetailKey, createListKey } from './query-keys';
import type {
  BookingCodeInput,
  BookingPage,
  GuestBooking,
  GuestBookingInput,
  GuestBookingLink,
} from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type ApiQuery, useApiQuery } from './use-api-query';

/** A guest's link has no live connection. */
const POLL_INTERVAL_MS = 15_000;

export function useRequestBookingCode(): ApiMutation<BookingCodeInput, void> {
  return useApiMutation([], (api, body) => api.POST('/guest-bookings/code', { body }));
}

export function useRequestGuestBooking(): ApiMutation<GuestBookingInput, GuestBookingLink> {
  return useApiMutation(['booking'], (api, body, header) =>
    api.POST('/guest-bookings', { body, params: { header } }),
  );
}

export function useGuestBooking(token: string): ApiQuery<GuestBooking> {
  return useApiQuery(
    createDetailKey('booking', token, 'guest'),
    (api) => api.GET('/guest-bookings/{token}', { params: { path: { token } } }),
    { refetchInterval: POLL_INTERVAL_MS },
  );
}

export function getGuestCalendarLink(token: string): { url: string } {
  return { url: `/guest-bookings/${encodeURIComponent(token)}/calendar` };
}

export function useCancelGuestBooking(token: string): ApiMutation<void, void> {
  return useApiMutation(['booking'], (api) =>
    api.POST('/guest-bookings/{token}/cancellation', { params: { path: { token } } }),
  );
}

export function useBookingPage(id: string): ApiQuery<BookingPage> {
  return useApiQuery(createListKey('directory', 'booking-page', { id }), (api) =>
    api.GET('/locations/{id}/booking-page', { params: { path: { id } } }),
  );
}

export function useBookingPoster(id: string): ApiFile {
  return useApiFile({ name: 'booking-poster.pdf', mimeType: 'application/pdf' }, (api) =>
    api.GET('/locations/{id}/booking-page/pdf', {
      params: { path: { id } },
      parseAs: 'arrayBuffer',
    }),
  );
}
