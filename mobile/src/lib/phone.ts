import { getDeviceCountryCode } from './locale';
import { getPhoneLibrary } from './phone-library';

/** 00 in most countries, and 0011 in Australia. No E.164 number begins with +11. */
const INTERNATIONAL_PREFIX_PATTERN = /^00(11)?/;

/**
 * `isPossible` accepts the lengths of every number type: seven digits in Canada, for its 310 service
 * numbers, from seven in the UK, whose mobile numbers have 10, and from four in Germany, whose mobile
 * numbers have 11 (15x) or at least 10 (16x, 17x).
 */
const INCOMPLETE_NUMBER_PATTERN = /^\+(1\d{7}|447\d{0,8}|4915\d{0,8}|491[67]\d{0,7})$/;

/** Converts a phone number in any input format to E.164. Returns undefined for an impossible number. */
export function parsePhone(text: string, countryCode = ''): string | undefined {
  const { isSupportedCountry, parsePhoneNumberFromString } = getPhoneLibrary();
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(
    text.trim().replace(INTERNATIONAL_PREFIX_PATTERN, '+'),
    defaultCountry,
  );
  return phoneNumber?.isPossible() && !INCOMPLETE_NUMBER_PATTERN.test(phoneNumber.number)
    ? phoneNumber.number
    : undefined;
}

/** Uses the national form if `parsePhone` reads it back in `countryCode`. A form passes its schema's. */
export function formatPhone(phone: string, countryCode = getDeviceCountryCode()): string {
  const phoneNumber = getPhoneLibrary().parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  const nationalText = phoneNumber.formatNational();
  return parsePhone(nationalText, countryCode) === phone
    ? nationalText
    : phoneNumber.formatInternational();
}
