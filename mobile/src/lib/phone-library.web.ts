import type * as PhoneLibrary from './phone-chunk';

let phoneLibrary: typeof PhoneLibrary | undefined;

export async function loadPhoneLibrary(): Promise<void> {
  phoneLibrary = await import('./phone-chunk');
}

export function getPhoneLibrary(): typeof PhoneLibrary {
  if (!phoneLibrary) {
    throw new Error('getPhoneLibrary was called before loadPhoneLibrary resolved');
  }
  return phoneLibrary;
}
