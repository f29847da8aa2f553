import { expect, it } from 'vitest';
import { normalizeSearchText } from '../../src/common/search-text.js';
import { SEARCH_TEXT_CASES } from './search-text.cases.js';

it.each(SEARCH_TEXT_CASES)('normalizes %s to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
