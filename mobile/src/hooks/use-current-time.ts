import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Keeps text such as "2 min ago" and "today" current while a screen stays open. */
export function useCurrentTime(intervalMs = UPDATE_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
