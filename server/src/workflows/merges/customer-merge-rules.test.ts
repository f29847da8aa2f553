import { expect, it } from 'vitest';
import { findRevokedSource, mergeCustomerFields } from './customer-merge-rules.js';

const KEPT_PHONE = '+14165550101';
const DUPLICATE_PHONE = '+14165550102';

function buildCustomer(phone, overrides) {
  return {
    name: 'Ada',
    phone,
    alternatePhone: null,
    email: null,
    address: null,
    taxId: null,
    note: null,
    linkedUserId: null,
    ...overrides,
  };
}

it.each([
  [
    "keeps the kept customer's phone",
    {},
    {},
    { phone: KEPT_PHONE, alternatePhone: DUPLICATE_PHONE },
  ],
  [
    'prefers the phone of the account',
    {},
    { linkedUserId: 'user' },
    { phone: DUPLICATE_PHONE, alternatePhone: KEPT_PHONE },
  ],
  ['prefers a confirmed phone', { isPhoneUnconfirmed: true }, {}, { phone: DUPLICATE_PHONE }],
  [
    'notes a phone without a free field',
    { alternatePhone: '+14165550103' },
    {},
    { note: `Also on file: ${DUPLICATE_PHONE}` },
  ],
  [
    'fills an empty field',
    {},
    { email: 'ada@example.com' },
    { email: 'ada@example.com', note: null },
  ],
  [
    'keeps payment terms of 0 days',
    { paymentTermsDays: 0 },
    { paymentTermsDays: 30 },
    { paymentTermsDays: 0 },
  ],
  [
    'appends other values to both notes',
    { note: 'First' },
    { note: 'Second', name: 'Ada L' },
    { note: 'First\nSecond\nAlso on file: Ada L' },
  ],
  [
    'keeps an opt-out and an exemption of either',
    { isSmsRefused: true },
    { isTaxExempt: true },
    { isSmsRefused: true, isTaxExempt: true },
  ],
])('mergeCustomerFields %s', (_description, customer, duplicate, expected) => {
  expect(
    mergeCustomerFields(
      buildCustomer(KEPT_PHONE, customer),
      buildCustomer(DUPLICATE_PHONE, duplicate),
    ),
  ).toMatchObject(expected);
});

it.each([
  [{}, true],
  [{ linkedUserId: 'user' }, false],
  [{ phone: null }, false],
])('findRevokedSource finds a duplicate with %j: %s', (overrides, isRevoked) => {
  const customer = buildCustomer(KEPT_PHONE);
  const duplicate = buildCustomer(DUPLICATE_PHONE, overrides);

  expect(findRevokedSource([customer, duplicate], customer)).toBe(
    isRevoked ? duplicate : undefined,
  );
});
