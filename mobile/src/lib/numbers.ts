import { getDecimalSeparator } from './locale';

const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^(-?(?:\d*|[1-9]\d{0,2}(?:,\d{3})+))(?:\.(\d*))?$/,
  ',': /^(-?(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+))(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, maxDecimalCount: number, separator: '.' | ','): number {
  const [, integerPart = '', fraction = ''] =
    PATTERN_BY_DECIMAL_SEPARATOR[separator].exec(text) ?? [];
  return fraction.length > maxDecimalCount
    ? NaN
    : Number(`${integerPart.replace(/[.,]/g, '')}.${fraction}`);
}

/**
 * Reads a number with a decimal point or comma and optional digit grouping, or returns NaN.
 * Text that is valid both ways for `maxDecimalCount`, such as 1,250, follows `localeSeparator`.
 */
export function parseNumber(
  text: string,
  maxDecimalCount: number,
  localeSeparator = getDecimalSeparator(),
): number {
  const compactText = text.trim().replace(/[\s'’](?=\d{3}\b)/g, '');
  const value = parseWithSeparator(compactText, maxDecimalCount, localeSeparator);
  const otherSeparator = localeSeparator === '.' ? ',' : '.';
  return Number.isNaN(value)
    ? parseWithSeparator(compactText, maxDecimalCount, otherSeparator)
    : value;
}
