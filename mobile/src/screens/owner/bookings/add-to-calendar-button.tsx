import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useGetCalendarLink } from '@/api/own-bookings';
import { Button } from '@/components/ui/button';
import { useAppRuntime } from '@/context/app-runtime';

/** Opens the booking's iCalendar file in the system browser, which passes it to the calendar app. */
export function AddToCalendarButton({ bookingId }: { bookingId: string }): ReactElement {
  const { apiUrl } = useAppRuntime().services;
  const getCalendarLink = useGetCalendarLink(bookingId);

  async function openCalendarFile(): Promise<void> {
    const { url } = await getCalendarLink();
    await openURL(apiUrl + url);
  }

  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      variant="tinted"
      isCompact
      onPress={openCalendarFile}
    />
  );
}
