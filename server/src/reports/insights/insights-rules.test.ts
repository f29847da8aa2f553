import { expect, it } from 'vitest';
import { createMetric, createPeriod, createPreviousPeriod } from './insights-rules.js';

it.each([
  ['2026-03-02', 1, '2026-03-02'],
  ['2026-03-08', 1, '2026-03-02'],
  ['2026-03-04', 2, '2026-02-23'],
])('starts the period to %s of %i weeks on Monday %s', (today, weekCount, firstDate) => {
  expect(createPeriod(today, weekCount)).toEqual({ firstDate, lastDate: today });
});

it('ends the previous period on the same weekday', () => {
  expect(createPreviousPeriod('2026-03-04', 2)).toEqual({
    firstDate: '2026-02-09',
    lastDate: '2026-02-18',
  });
});

it.each([
  [150, 100, 50],
  [2, 3, -33],
  [5, 0, null],
  [5, null, null],
  [null, 5, null],
])('gives value %s after %s a changePct of %s', (value, previousValue, changePct) => {
  expect(createMetric(value, previousValue)).toEqual({ value, changePct });
});
