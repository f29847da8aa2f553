import { expect, it } from 'vitest';
import { interpretDate, interpretNumber } from './cell-rules.js';

function listResults(interpretations) {
  return [...new Set(interpretations.map(({ result }) => result))];
}

it.each([
  ['47,90', [47.9]],
  ['４７', [47]],
  ['1.249,50', [1249.5]],
  ['$1,249.50', [1249.5]],
  ['1 249,50 €', [1249.5]],
  ["CHF 1'249.50", [1249.5]],
  ['CA$12', [12]],
  ['-$3.50', [-3.5]],
  ['0,125', [0.125]],
  ['1,250', [1250, 1.25]],
  ['4.25E+01', [42.5]],
  ['Rs. 450', [450]],
  ['Rs.450/-', [450]],
  ['129,50 kr', [129.5]],
  ['12 euros', [12]],
  ['R 85', [85]],
  ['50¢', []],
  ['4x', []],
  ['1,2,3', []],
  ['$', []],
  ['2 3', []],
])('interprets the number %s as %j', (text, expected) => {
  expect(listResults(interpretNumber(text))).toEqual(expected);
});

it.each([
  ['2025-05-06', ['2025-05-06']],
  ['2025/5/6', ['2025-05-06']],
  ['20250506', ['2025-05-06']],
  ['2025-05-06T23:30:00-08:00', ['2025-05-06']],
  ['6-May-25', ['2025-05-06']],
  ['Tuesday, May 6th, 2025', ['2025-05-06']],
  ['6 Sept 2025', ['2025-09-06']],
  ['23.10.25', ['2025-10-23']],
  ['10/23/2025 4:00 PM', ['2025-10-23']],
  ['5/6/2025', ['2025-06-05', '2025-05-06']],
  ['30/02/2025', []],
  ['May 2025', []],
])('interprets the date %s as %j', (text, expected) => {
  expect(listResults(interpretDate(text))).toEqual(expected);
});
