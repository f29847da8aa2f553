import { expect, it } from 'vitest';
import { listPickupPeriods } from './pickup-rules.js';

const MORNING = { weekday: 1, opensAt: '09:00', closesAt: '12:00' };
const AFTERNOON = { weekday: 1, opensAt: '12:00', closesAt: '17:00' };
const MONDAY_MORNING = '2027-03-01T10:00:00Z';

function listPeriods(now, overrides = {}) {
  const schedule = { hours: [AFTERNOON, MORNING], timeZone: 'UTC', ...overrides };
  return listPickupPeriods(schedule, new Date(now));
}

it('merges adjoining periods', () => {
  expect(listPeriods(MONDAY_MORNING).map(({ closesAt }) => closesAt)).toEqual([
    '2027-03-01T17:00:00.000Z',
    '2027-03-08T17:00:00.000Z',
    '2027-03-15T17:00:00.000Z',
  ]);
});

it('lists the periods around a break in order', () => {
  const periods = listPeriods(MONDAY_MORNING, {
    hours: [{ ...AFTERNOON, opensAt: '13:00' }, MORNING],
  });

  expect(periods.slice(0, 2)).toMatchObject([
    { closesAt: '2027-03-01T12:00:00.000Z' },
    { opensAt: '2027-03-01T13:00:00.000Z' },
  ]);
});

it('starts on the next opening day at the closing time', () => {
  expect(listPeriods('2027-03-01T17:00:00Z')[0].opensAt).toBe('2027-03-08T09:00:00.000Z');
});

it('skips closure dates', () => {
  const [period] = listPeriods(MONDAY_MORNING, { closureDates: ['2027-03-01', '2027-03-08'] });

  expect(period.opensAt).toBe('2027-03-15T09:00:00.000Z');
});

it('uses the date in timeZone when the UTC date is later', () => {
  const [period] = listPeriods('2027-03-02T00:30:00Z', { timeZone: 'America/Los_Angeles' });

  expect(period.closesAt).toBe('2027-03-02T01:00:00.000Z');
});

it('applies the offset after a daylight saving change', () => {
  const [period] = listPeriods('2027-03-13T12:00:00Z', { timeZone: 'America/Toronto' });

  expect(period.opensAt).toBe('2027-03-15T13:00:00.000Z');
});
