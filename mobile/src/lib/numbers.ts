import { getDecimalSeparator } from './locale';

/** The digits of Arabic, Persian, Devanagari, Bengali and full-width keypads. */
const NON_ASCII_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '０１２３４５６７８９',
].join('');

const UNGROUPED_PATTERN = /^(-?\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, or of two before the last as in India, with one separator throughout. */
const GROUPED_PATTERN =
  /^(-?[1-9]\d{0,2}([.,\s'’])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d+))?$/;
/** Text such as 1,250 or 1.250, which matches both patterns. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace('−', '-')
    .replace('٫', getDecimalSeparator())
    .replace(new RegExp(`[${NON_ASCII_DIGITS}]`, 'g'), (digit) =>
      String(NON_ASCII_DIGITS.indexOf(digit) % 10),
    );
}

function joinNumberParts(integerPart = '', fraction = '', maxDecimalCount: number): number[] {
  const value = Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}`);
  return Number.isNaN(value) || fraction.length > maxDecimalCount ? [] : [value];
}

/**
 * Returns the numbers that `typedText` can mean: none if it is invalid, and two if it is ambiguous.
 * Both a point and a comma can separate decimals, because some keypads lack the locale's separator.
 */
export function parseNumberCandidates(
  typedText: string,
  maxDecimalCount: number,
  maxValue: number,
): number[] {
  const text = normalizeNumberText(typedText);
  const ungroupedMatch = UNGROUPED_PATTERN.exec(text);
  const ungroupedValues = joinNumberParts(
    ungroupedMatch?.[1],
    ungroupedMatch?.[2],
    maxDecimalCount,
  );
  const isGroupingExcluded =
    text.includes(getDecimalSeparator()) || (maxValue < 1000 && ungroupedValues.length > 0);
  if (AMBIGUOUS_PATTERN.test(text) && isGroupingExcluded) {
    return ungroupedValues;
  }
  const groupedMatch = GROUPED_PATTERN.exec(text);
  return [
    ...joinNumberParts(groupedMatch?.[1], groupedMatch?.[3], maxDecimalCount),
    ...ungroupedValues,
  ];
}
