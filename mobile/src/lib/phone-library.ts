import { isSupportedCountry, parsePhoneNumberFromString } from './phone-chunk';

const phoneLibrary = { isSupportedCountry, parsePhoneNumberFromString };

// A phone has the whole bundle, so only the web variant loads the library on demand.
export function loadPhoneLibrary(): Promise<void> {
  return Promise.resolve();
}

export function getPhoneLibrary(): typeof phoneLibrary {
  return phoneLibrary;
}
