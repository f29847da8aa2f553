import { getLocales } from 'expo-localization';

export function getDeviceCountryCode(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getDecimalSeparator(): '.' | ',' {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
