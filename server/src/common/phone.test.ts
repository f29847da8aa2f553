import { expect, it } from 'vitest';
import { parsePhone } from './phone.js';

it.each([
  ['0011 44 7700 900123', 'AU', '+447700900123'],
  ['0011 1 416 555 0142', 'AU', '+14165550142'],
  ['001 416 555 0142', 'GB', '+14165550142'],
])('parses the international prefix of %s in %s', (text, countryCode, expectedPhone) => {
  expect(parsePhone(text, 'phone', countryCode)).toBe(expectedPhone);
});

it.each(['555-0142', '310-1234'])('rejects the Canadian number %s without an area code', (text) => {
  expect(() => parsePhone(text, 'phone', 'CA')).toThrow('Expected a number');
});

it('rejects an incomplete UK mobile number', () => {
  expect(() => parsePhone('07700 90012', 'phone', 'GB')).toThrow('Expected a number');
});

it.each(['0151 2345678', '0171 234567'])(
  'rejects the incomplete German mobile number %s',
  (text) => {
    expect(() => parsePhone(text, 'phone', 'DE')).toThrow('Expected a number');
  },
);

it.each([
  ['0151 23456789', '+4915123456789'],
  ['0171/234 5678', '+491712345678'],
])('parses the German mobile number %s', (text, expectedPhone) => {
  expect(parsePhone(text, 'phone', 'DE')).toBe(expectedPhone);
});
