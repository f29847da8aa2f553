export interface SmsConsent {
  customer: { phone: string | null; isSmsRefused: boolean; isPhoneUnconfirmed: boolean };
  account: { phone: string; smsOptIn: boolean; isPhoneConfirmed: boolean } | null;
}

export function hasOptedOut({ customer, account }: SmsConsent): boolean {
  return customer.isSmsRefused || account?.smsOptIn === false;
}

/**
 * Returns the number that may receive an SMS, or null without consent.
 * `account.phone` takes precedence, because `customer.phone` can be a previous number.
 */
export function selectSmsPhone({ customer, account }: SmsConsent): string | null {
  if (hasOptedOut({ customer, account })) {
    return null;
  }
  if (account) {
    return account.isPhoneConfirmed ? account.phone : null;
  }
  return customer.isPhoneUnconfirmed ? null : customer.phone;
}

/** A stored SMS does not record whether it addressed `account`, so both cases are evaluated. */
export function isSmsPermitted(destination: string, consent: SmsConsent): boolean {
  return [consent, { ...consent, account: null }].map(selectSmsPhone).includes(destination);
}
