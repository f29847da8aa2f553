import { expect, it } from 'vitest';
import { appendLink } from './follow-up-text-rules.js';

const LINK = 'https://baylight.test/book/1';
const MAX_TEXT_LENGTH = 160 - ` ${LINK}`.length;

it('accepts a text that fills one segment with its link', () => {
  expect(appendLink('a'.repeat(MAX_TEXT_LENGTH), LINK)).toHaveLength(160);
});

it.each([
  ['one more character', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
  ['a character that transliteration lengthens', `${'a'.repeat(MAX_TEXT_LENGTH - 1)}…`],
])('rejects %s', (_description, text) => {
  expect(() => appendLink(text, LINK)).toThrow(expect.objectContaining({ code: 'SMS_TOO_LONG' }));
});
