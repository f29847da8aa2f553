import { formatCount } from '@/lib/text';

export function formatFreeBays(freeBayCount: number): string {
  return freeBayCount === 0 ? 'No bay free' : `${formatCount(freeBayCount, 'bay')} free`;
}

/** Separates a trailing "a.m." or "PM" from a formatted time. Without one, `dayPeriod` is empty. */
export function splitDayPeriod(timeText: string): { time: string; dayPeriod: string } {
  const [, time = timeText, dayPeriod = ''] = /^(.*\d)\s(\D+)$/.exec(timeText) ?? [];
  return { time, dayPeriod };
}
