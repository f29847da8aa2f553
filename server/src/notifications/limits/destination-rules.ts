// Only the `max` metadata has number types.
import { type NumberType, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const PREMIUM_NUMBER_TYPES: NumberType[] = ['PREMIUM_RATE', 'SHARED_COST'];

export type DestinationRefusal = 'premium_number' | 'country_not_allowed';

/** `phone` is in E.164. Satellite and other non-geographic numbers count as premium. */
export function findDestinationRefusal(
  phone: string,
  allowedCountryCodes: string[],
): DestinationRefusal | null {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (phoneNumber?.isNonGeographic() || PREMIUM_NUMBER_TYPES.includes(phoneNumber?.getType())) {
    return 'premium_number';
  }
  // An area code that the metadata lacks matches every country of its calling code.
  const isAllowed =
    allowedCountryCodes.length === 0 ||
    phoneNumber?.getPossibleCountries().some((code) => allowedCountryCodes.includes(code));
  return isAllowed ? null : 'country_not_allowed';
}
