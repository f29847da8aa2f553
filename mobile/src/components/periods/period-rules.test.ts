import { formatPeriod, getDateRange, shiftPeriod } from './period-rules';

describe('getDateRange', () => {
  it.each([
    ['day', 0, '2027-01-13', '2027-01-13', '2027-01-13'],
    ['day', -1, '2027-01-01', '2026-12-31', '2026-12-31'],
    ['week', 0, '2027-01-13', '2027-01-11', '2027-01-13'],
    ['week', 0, '2027-01-17', '2027-01-11', '2027-01-17'],
    ['week', -1, '2027-01-04', '2026-12-28', '2027-01-03'],
    ['month', 0, '2027-01-13', '2027-01-01', '2027-01-13'],
    ['month', -1, '2028-03-31', '2028-02-01', '2028-02-29'],
  ])('resolves %s offset %i on %s to %s through %s', (unit, offset, today, from, to) => {
    expect(getDateRange({ unit, offset }, today)).toEqual({ from, to });
  });
});

describe('shiftPeriod', () => {
  it('moves a date range by its day count', () => {
    expect(shiftPeriod({ from: '2027-01-01', to: '2027-01-10' }, -1)).toEqual({
      from: '2026-12-22',
      to: '2026-12-31',
    });
  });
});

describe('formatPeriod', () => {
  it.each([
    [{ unit: 'day', offset: 0 }, 'Today, Jan 13'],
    [{ unit: 'day', offset: -2 }, 'Mon, Jan 11'],
    [{ unit: 'week', offset: 0 }, 'This week'],
    [{ unit: 'week', offset: -1 }, 'Jan 4 – Jan 10'],
    [{ unit: 'month', offset: -1 }, 'December 2026'],
    [{ from: '2026-10-01', to: '2026-12-31' }, 'Oct 1 – Dec 31, 2026'],
    [{ from: '2026-12-30', to: '2027-01-02' }, 'Dec 30, 2026 – Jan 2, 2027'],
  ])('formats %j as %s', (period, expected) => {
    expect(formatPeriod(period, '2027-01-13')).toBe(expected);
  });

  it('abbreviates the month when monthFormat is short', () => {
    expect(formatPeriod({ unit: 'month', offset: -1 }, '2027-01-13', 'short')).toBe('Dec 2026');
  });
});
