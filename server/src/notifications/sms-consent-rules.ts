export interface SmsConsent {
  customer: { phone: string | null; isSmsRefused: boolean; isPhoneUnconfirmed: boolean };
  account: { phone: string; smsOptIn: boolean; isPhoneConfirmed: boolean } | null;
  /** Those of the two phones that replied STOP. */
  blockedPhones: string[];
}

export function hasOptedOut({ customer, account }: SmsConsent): boolean {
  return customer.isSmsRefused || account?.smsOptIn === false;
}

/** `account.phone` takes precedence, because `customer.phone` can be a previous number. */
function selectConfirmedPhone({ customer, account }: SmsConsent): string | null {
  if (account) {
    return account.isPhoneConfirmed ? account.phone : null;
  }
  return customer.isPhoneUnconfirmed ? null : customer.phone;
}

/** Returns the number that may receive an SMS, or null without consent. */
export function selectSmsPhone(consent: SmsConsent): string | null {
  const phone = selectConfirmedPhone(consent);
  return phone && !hasOptedOut(consent) && !consent.blockedPhones.includes(phone) ? phone : null;
}

/** A stored SMS does not record whether it addressed `account`, so both cases are evaluated. */
export function isSmsPermitted(destination: string, consent: SmsConsent): boolean {
  return [consent, { ...consent, account: null }].map(selectSmsPhone).includes(destination);
}
