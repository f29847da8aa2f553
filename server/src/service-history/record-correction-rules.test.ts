import { expect, it } from 'vitest';
import { correctDueOdometer, correctRecord } from './record-correction-rules.js';

it.each([
  ['follows odometerIn when they were equal', 50_000, 40_000, 40_000],
  ['keeps a different reading', 50_010, 40_000, 50_010],
  ['is never below odometerIn', 50_010, 60_000, 60_000],
])('correctRecord %s', (_description, odometer, odometerIn, expected) => {
  expect(correctRecord({ odometer }, { odometerIn: 50_000 }, { odometerIn }).odometer).toBe(
    expected,
  );
});

it.each([
  ['moves a default reading', 60_000, 51_000, 61_000],
  ['keeps a chosen reading', 58_000, 57_999, 58_000],
  ['replaces a chosen reading that is reached', 58_000, 58_000, 68_000],
  ['keeps null', null, 51_000, null],
])('correctDueOdometer %s', (_description, dueOdometer, odometer, expected) => {
  const previous = { odometer: 50_000, distance: 10_000 };

  expect(correctDueOdometer(dueOdometer, previous, { ...previous, odometer })).toBe(expected);
});
