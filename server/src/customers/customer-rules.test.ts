import { expect, it } from 'vitest';
import { createSearchText } from './customer-rules.js';

const PHONE = '+447400123456';

it('starts with the normalized name', () => {
  expect(createSearchText("Zoë O'Brien", PHONE)).toMatch(/^zoeobrien!/);
});

it('includes the national form of the phone number', () => {
  expect(createSearchText('Ann Lee', PHONE)).toContain('07400123456');
});

it('omits an unconfirmed phone number', () => {
  expect(createSearchText('Ann Lee', PHONE, true)).toBe('annlee!ann!lee');
});

it.each([
  ['Günther Müller', 'guenthermueller'],
  ['Jan Kaestner', 'jankastner'],
])('includes the other umlaut spelling of %s', (name, expectedSpelling) => {
  expect(createSearchText(name)).toContain(expectedSpelling);
});
