import { isSupportedCountry, parsePhoneNumberFromString, PhoneNumber } from 'libphonenumber-js';
import { FieldError, REDACTED } from './errors/api-error.js';

/** 00 in most countries, and 0011 in Australia. No E.164 number begins with +11. */
const INTERNATIONAL_PREFIX_PATTERN = /^00(11)?/;

/**
 * `isPossible` accepts the lengths of every number type: seven digits in Canada, for its 310 service
 * numbers, from seven in the UK, whose mobile numbers have 10, and from four in Germany, whose mobile
 * numbers have 11 (15x) or at least 10 (16x, 17x).
 */
const INCOMPLETE_NUMBER_PATTERN = /^\+(1\d{7}|447\d{0,8}|4915\d{0,8}|491[67]\d{0,7})$/;

/** Parses free-form `text` to E.164. A national number needs `countryCode`. */
export function parsePhone(text: string, fieldName: string, countryCode = ''): string {
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(INTERNATIONAL_PREFIX_PATTERN, '+'),
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  if (!phoneNumber?.isPossible() || INCOMPLETE_NUMBER_PATTERN.test(phoneNumber.number)) {
    throw new FieldError(
      'INVALID_PHONE',
      fieldName,
      `Expected a number such as +14165550142, received ${REDACTED}`,
    );
  }
  return phoneNumber.number;
}

/** `phone` is in E.164. */
export function formatNationalPhone(phone: string): string {
  return new PhoneNumber(phone).formatNational();
}

/** `phone` is in E.164. An unknown area code gives the main country of its calling code. */
export function findPhoneCountryCode(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.getPossibleCountries()[0];
}
