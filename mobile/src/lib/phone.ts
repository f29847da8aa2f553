import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Converts a number as people type it to E.164. Returns undefined for an impossible number. */
export function parsePhone(text: string, countryCode = ''): string | undefined {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
