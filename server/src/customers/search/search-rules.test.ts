import { expect, it } from 'vitest';
import { createSearchPatterns, parseSequenceNumber } from './search-rules.js';

it.each([
  ['anchors 2 characters', ['ab'], { customerPattern: '%!ab%', platePattern: 'ab%' }],
  [
    'matches 3 characters anywhere, except in a VIN',
    ['abc'],
    { customerPattern: '%abc%', platePattern: '%abc%', vinPattern: null },
  ],
  ['matches 4 characters in a VIN', ['abcd'], { vinPattern: '%abcd%' }],
  ['matches words separately', ['ada', 'civic'], { wordPatterns: ['%civic%', '%ada%'] }],
  ['joins groups of digits', ['416', '555'], { customerPattern: '%416555%', wordPatterns: null }],
])('createSearchPatterns %s', (_description, words, expected) => {
  expect(createSearchPatterns(words)).toMatchObject(expected);
});

it.each([
  [['jc', '000123'], 123],
  [['123'], 123],
  [['inv', '123'], null],
  [['0'], null],
  [['4165550142'], null],
])('parseSequenceNumber of %j is %s', (words, expected) => {
  expect(parseSequenceNumber(words, 'jc')).toBe(expected);
});
