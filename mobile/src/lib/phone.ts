import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Converts a phone number in any input format to E.164. Returns undefined for an impossible number. */
export function parsePhone(text: string, countryCode = ''): string | undefined {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
