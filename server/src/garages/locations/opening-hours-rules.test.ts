import { describe, expect, it } from 'vitest';
import {
  hasOverlappingPeriods,
  listOpeningPeriods,
  resolveClosingTimes,
} from './opening-hours-rules.js';

const MONDAY = '2027-03-01';
const MORNING = { weekday: 1, opensAt: '09:00', closesAt: '12:00' };
const AFTERNOON = { weekday: 1, opensAt: '12:00', closesAt: '17:00' };

describe('resolveClosingTimes', () => {
  it.each([
    ['spans an adjoining period', AFTERNOON, '17:00'],
    ['stops at a break', { ...AFTERNOON, opensAt: '13:00' }, '12:00'],
    ['ignores another weekday', { ...AFTERNOON, weekday: 2 }, '12:00'],
  ])('%s', (_caseName, laterPeriod, expectedTime) => {
    expect(resolveClosingTimes([MORNING, laterPeriod])[0].openUntil).toBe(expectedTime);
  });
});

describe('listOpeningPeriods', () => {
  const schedule = { hours: [MORNING, { ...AFTERNOON, weekday: 2 }], timeZone: 'UTC' };

  it('returns the periods of the weekday', () => {
    expect(listOpeningPeriods(schedule, MONDAY)).toMatchObject([MORNING]);
  });

  it('returns no period on a closure date', () => {
    expect(listOpeningPeriods({ ...schedule, closureDates: [MONDAY] }, MONDAY)).toEqual([]);
  });
});

describe('hasOverlappingPeriods', () => {
  it.each([
    [true, '11:59'],
    [false, '12:00'],
  ])('returns %s for a period until 12:00 and one from %s', (isOverlapping, opensAt) => {
    expect(hasOverlappingPeriods([MORNING, { ...AFTERNOON, opensAt }])).toBe(isOverlapping);
  });
});
