import { matchesSearch, normalizeSearchText } from '@/lib/search-text';
import { SEARCH_TEXT_CASES } from '../../../server/test/common/search-text.cases';

it.each(SEARCH_TEXT_CASES)('normalizes %s to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('keeps letters of other scripts', () => {
  expect(normalizeSearchText('Иван 王')).toBe('иван王');
});

it.each([
  ['li maria', true],
  ['maria ab12', true],
  ['416 555 0142', true],
  ['0142 416', false],
  ['maria costa', false],
])('matches "%s": %s', (search, expected) => {
  expect(matchesSearch(['Maria Elena Li', '+14165550142', null, 'AB-12'], search)).toBe(expected);
});

it.each([
  ['Müller', 'mueller'],
  ['Mueller', 'Müller'],
])('matches the name %s with the search %s', (name, search) => {
  expect(matchesSearch([name], search)).toBe(true);
});
