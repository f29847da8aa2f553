import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceCountryCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getDecimalSeparator(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

/** The locale for names of weekdays and months, which appear inside English sentences. */
export function getDateNameLocale(): string | undefined {
  const { languageCode, regionCode } = getLocales()[0];
  return languageCode && languageCode !== 'en' ? `en-${regionCode ?? 'GB'}` : undefined;
}

/** The system's 24-hour setting, which `Intl` ignores. Undefined in a browser. */
export function getHourCycle(): 'h12' | 'h23' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) {
    return undefined;
  }
  return uses24hourClock ? 'h23' : 'h12';
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
