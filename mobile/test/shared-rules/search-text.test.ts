import { normalizeSearchText } from '@/lib/search-text';
import { SEARCH_TEXT_CASES } from '../../../server/test/common/search-text.cases';

it.each(SEARCH_TEXT_CASES)('normalizes %s to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('keeps letters of other scripts', () => {
  expect(normalizeSearchText('Иван 王')).toBe('иван王');
});
