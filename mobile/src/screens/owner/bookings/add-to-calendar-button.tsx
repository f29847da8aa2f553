import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useAppRuntime } from '@/context/app-runtime';

interface AddToCalendarButtonProps {
  /** `url` is relative to the API. */
  getCalendarLink: () => Promise<{ url: string }> | { url: string };
}

/** Opens the booking's iCalendar file in the system browser, which passes it to the calendar app. */
export function AddToCalendarButton({ getCalendarLink }: AddToCalendarButtonProps): ReactElement {
  const { apiUrl } = useAppRuntime().services;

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
