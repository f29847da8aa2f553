import { parseNumber } from './numbers';

describe.each(['.', ','])('with the locale separator "%s"', (separator) => {
  it.each([
    ['47,90', 47.9],
    ['47.90', 47.9],
    ['1.249,50', 1249.5],
    ['1,249.50', 1249.5],
    ['1 249,50', 1249.5],
    ['1,250', 1250],
    ['.5', 0.5],
    ['-3', -3],
  ])('reads the amount %s as %d', (text, expectedValue) => {
    expect(parseNumber(text, 2, separator)).toBe(expectedValue);
  });

  it.each(['4x', '', '-', '.', '1,2,3', '1 2', '0.125', '1e3'])(
    'rejects the amount "%s"',
    (text) => {
      expect(parseNumber(text, 2, separator)).toBeNaN();
    },
  );
});

it.each([
  ['.', 1250],
  [',', 1.25],
])('reads the quantity 1,250 with the locale separator "%s" as %d', (separator, expectedValue) => {
  expect(parseNumber('1,250', 3, separator)).toBe(expectedValue);
});
