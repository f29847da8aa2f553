import { expect, it } from 'vitest';
import { generateToken } from './tokens.js';

it('ends a token with a letter, which link detection keeps as part of a URL', () => {
  const tokens = Array.from({ length: 1000 }, generateToken);

  expect(tokens.filter((token) => !/[A-Za-z]$/.test(token))).toEqual([]);
});
