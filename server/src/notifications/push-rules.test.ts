import { expect, it } from 'vitest';
import { truncateText } from './push-rules.js';

it.each([
  ['abc', 'abc'],
  ['abcd', 'abc…'],
  ['🚗🚗🚗🚗', '🚗🚗🚗…'],
])('limits %s to three code points as %s', (text, expected) => {
  expect(truncateText(text, 3)).toBe(expected);
});
