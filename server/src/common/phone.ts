import { isSupportedCountry, parsePhoneNumberFromString, PhoneNumber } from 'libphonenumber-js';
import { FieldError, REDACTED } from './errors/api-error.js';

/** Parses free-form `text` to E.164. A national number needs `countryCode`. */
export function parsePhone(text: string, fieldName: string, countryCode = ''): string {
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(/^00/, '+'),
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  if (!phoneNumber?.isPossible()) {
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
