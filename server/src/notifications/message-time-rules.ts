import { toLocalTime } from '../common/time-zones/time-zone-rules.js';

/** The English locales with the order of day and month, and the clock, that `countryCode` uses. */
function selectLocales(countryCode: string): { dateLocale: string; timeLocale: string } {
  // A tag with a script, such as `en-Latn-GB`, would resolve to `en` and lose its region.
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const partTypes = new Intl.DateTimeFormat(`${language}-${countryCode}`, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
  })
    .formatToParts(0)
    .map(({ type }) => type);
  const dateLocale = partTypes.indexOf('month') < partTypes.indexOf('day') ? 'en-US' : 'en-GB';
  const timeLocale = partTypes.includes('dayPeriod') ? 'en-US' : 'en-GB';
  return { dateLocale, timeLocale };
}

/** `date` is a calendar date. */
export function formatMessageDate(date: string, countryCode: string, year?: 'numeric'): string {
  return new Date(date).toLocaleDateString(selectLocales(countryCode).dateLocale, {
    year,
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

export function formatMessageTime(
  isoInstant: string,
  { timeZone, countryCode }: { timeZone: string; countryCode: string },
): string {
  const { dateLocale, timeLocale } = selectLocales(countryCode);
  const localTime = toLocalTime(isoInstant, timeZone);
  const date = localTime.toLocaleDateString(dateLocale, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const time = localTime.toLocaleTimeString(timeLocale, { timeStyle: 'short', timeZone: 'UTC' });
  return `${date} at ${time}`;
}
