import { expect, it } from 'vitest';
import { calculateNextService, findRetainedReminder } from './service-interval-rules.js';

const SOURCES = { odometerUnit: 'km', months: null, distance: null, openReminder: null };

it.each([
  [{}, '2027-07-30', 60_000],
  [{ odometerUnit: 'mi' }, '2027-07-30', 56_214],
  [{ months: 1 }, '2027-02-28', null],
  [{ distance: 8000 }, null, 58_000],
  [{ months: 12, distance: 8000 }, '2028-01-31', 58_000],
])('calculateNextService with %j is %s or %s', (overrides, dueDate, dueOdometer) => {
  expect(calculateNextService({ ...SOURCES, ...overrides }, '2027-01-31', 50_000)).toEqual({
    dueDate,
    dueOdometer,
  });
});

it.each([
  ['a job without an interval', null, { isDue: true }, true],
  ['another service that is due later', 6, {}, true],
  ['another service that is due on the same date', 6, { dueDate: '2027-09-01' }, false],
  ['another service, once it is due', 6, { isDue: true }, false],
  ['the same service', 6, { isServiceRepeated: true }, false],
])('findRetainedReminder after %s', (_description, months, overrides, isRetained) => {
  const openReminder = { dueDate: '2027-08-31', dueOdometer: null, ...overrides };
  const nextService = { dueDate: '2027-09-01', dueOdometer: null };

  expect(findRetainedReminder({ ...SOURCES, months, openReminder }, nextService)).toBe(
    isRetained ? openReminder : null,
  );
});
