import { isValid } from 'date-fns/isValid';
import { subMinutes } from 'date-fns/subMinutes';
import { getDateNameLocale, getHourCycle } from './locale';

// Hermes builds a new formatter for each `toLocaleString` call, which is slower than formatting.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats the UTC fields of `date` in the device's locale and hour cycle, with English names. */
export function formatUtcDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  const hourCycle = options.hour && getHourCycle();
  const key = JSON.stringify([options, hourCycle]);
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(options.weekday || options.month ? getDateNameLocale() : undefined, {
      ...options,
      hourCycle,
      timeZone: 'UTC',
    });
  dateFormats.set(key, format);
  // `format` throws for an invalid date, which a partly typed field can hold.
  return isValid(date) ? format.format(date) : '';
}

/** Formats `date` in the device's time zone, which can change while a formatter is cached. */
export function formatDeviceDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  return formatUtcDate(subMinutes(date, date.getTimezoneOffset()), options);
}

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(undefined, options);
  numberFormats.set(key, format);
  return format.format(value);
}
