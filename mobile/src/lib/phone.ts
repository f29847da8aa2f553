import { getPhoneLibrary } from './phone-library';

/** 00 in most countries, and 0011 in Australia. No E.164 number begins with +11. */
const INTERNATIONAL_PREFIX_PATTERN = /^00(11)?/;

/** `isPossible` accepts seven digits in Canada, for its 310 service numbers. */
const MISSING_AREA_CODE_PATTERN = /^\+1\d{7}$/;

/** Converts a phone number in any input format to E.164. Returns undefined for an impossible number. */
export function parsePhone(text: string, countryCode = ''): string | undefined {
  const { isSupportedCountry, parsePhoneNumberFromString } = getPhoneLibrary();
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(
    text.trim().replace(INTERNATIONAL_PREFIX_PATTERN, '+'),
    defaultCountry,
  );
  return phoneNumber?.isPossible() && !MISSING_AREA_CODE_PATTERN.test(phoneNumber.number)
    ? phoneNumber.number
    : undefined;
}

export function formatPhone(phone: string): string {
  return getPhoneLibrary().parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
