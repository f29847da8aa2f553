import { formatNumber } from '@/lib/intl-formats';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `seconds` like "0:42". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${padNumber(Math.floor(seconds / 60) % 60)}`;
}

/** Formats `seconds` like "0:42:18". */
export function formatPreciseDuration(seconds: number): string {
  return `${formatDuration(seconds)}:${padNumber(seconds % 60)}`;
}

export function formatHourCount(hourCount: number): string {
  return `${formatNumber(hourCount, { maximumFractionDigits: 2 })} h`;
}
