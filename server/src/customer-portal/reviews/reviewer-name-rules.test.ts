import { expect, it } from 'vitest';
import { formatReviewerName } from './reviewer-name-rules.js';

it.each([
  ['Sue Platt', 'Sue'],
  ['Mrs Sue Platt', 'Sue'],
  ['Mr Khan', 'Mr K'],
  ['Mr & Mrs Khan', 'Mr K'],
  ['Herr Dr. Jan Weber', 'Jan'],
  ['Miss', 'Miss'],
])('formats "%s" as "%s"', (customerName, expectedName) => {
  expect(formatReviewerName(customerName)).toBe(expectedName);
});
