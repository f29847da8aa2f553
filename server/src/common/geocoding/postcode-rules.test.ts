import { expect, it } from 'vitest';
import { listPostcodeKeys } from './postcode-rules.js';

it('lists the whole postcode, then its prefixes by descending length', () => {
  expect(listPostcodeKeys('M5V 2T6')).toEqual(['m5v2t6', 'm5v2t', 'm5v2', 'm5v', 'm5']);
});

it('lists a British outward code before longer prefixes', () => {
  expect(listPostcodeKeys('E1 6AN').slice(0, 3)).toEqual(['e16an', 'e1', 'e16a']);
});

it.each(['Toronto', '12345678901', ''])('lists no key for "%s"', (text) => {
  expect(listPostcodeKeys(text)).toEqual([]);
});
