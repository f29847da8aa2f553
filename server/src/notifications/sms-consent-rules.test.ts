import { expect, it } from 'vitest';
import { isSmsPermitted, selectSmsPhone } from './sms-consent-rules.js';

const CUSTOMER = { phone: '+14165550142', isSmsRefused: false, isPhoneUnconfirmed: false };
const ACCOUNT = { phone: '+14165550143', smsOptIn: true, isPhoneConfirmed: true };
const CONSENT = { customer: CUSTOMER, account: ACCOUNT, blockedPhones: [] };

it("selects the customer's phone without an account", () => {
  expect(selectSmsPhone({ ...CONSENT, account: null })).toBe(CUSTOMER.phone);
});

it('selects the phone of an account that opted in', () => {
  expect(selectSmsPhone(CONSENT)).toBe(ACCOUNT.phone);
});

it('selects no phone that replied STOP', () => {
  expect(selectSmsPhone({ ...CONSENT, blockedPhones: [ACCOUNT.phone] })).toBeNull();
});

it.each([
  ['a customer who refused', { ...CUSTOMER, isSmsRefused: true }, ACCOUNT],
  ['an unconfirmed customer phone', { ...CUSTOMER, isPhoneUnconfirmed: true }, null],
  ['an account that did not opt in', CUSTOMER, { ...ACCOUNT, smsOptIn: false }],
  ['an unconfirmed account phone', CUSTOMER, { ...ACCOUNT, isPhoneConfirmed: false }],
])('selects no phone for %s', (_description, customer, account) => {
  expect(selectSmsPhone({ ...CONSENT, customer, account })).toBeNull();
});

it.each([
  [CUSTOMER.phone, true],
  [ACCOUNT.phone, true],
  ['+14165550144', false],
])('permits a stored SMS to %s: %s', (destination, expected) => {
  expect(isSmsPermitted(destination, CONSENT)).toBe(expected);
});
