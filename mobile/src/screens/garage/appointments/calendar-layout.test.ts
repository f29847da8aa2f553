import {
  assignColumns,
  countColumns,
  getMinuteInterval,
  listCoveringHours,
  trimOvernightHours,
} from './calendar-layout';

function buildIntervals(text) {
  return text.split(' ').map((range) => {
    const [startHour, endHour] = range.split('-');
    return { startMinute: startHour * 60, endMinute: endHour * 60 };
  });
}

it.each([
  ['keeps adjacent intervals in one column', '9-10 10-11', [0, 0]],
  ['places overlapping intervals side by side', '10-12 11-12', [0, 1]],
  ['reuses a column that has become free', '9-12 9-10 10-11', [0, 1, 1]],
  ['sorts its input by start', '14-15 9-11 10-11', [0, 1, 0]],
])('assignColumns %s', (_name, ranges, expectedIndexes) => {
  const events = assignColumns(buildIntervals(ranges));

  expect(events.map(({ columnIndex }) => columnIndex)).toEqual(expectedIndexes);
});

it.each([
  ['keeps a column for a free bay', '9-10', 2],
  ['adds a column for an overlap above the bay count', '9-10 9-10 9-10', 3],
])('countColumns %s', (_name, ranges, expectedCount) => {
  expect(countColumns(assignColumns(buildIntervals(ranges)), 2)).toBe(expectedCount);
});

describe('getMinuteInterval', () => {
  it('uses the wall clock on the day of a daylight saving change', () => {
    expect(
      getMinuteInterval(
        { start: '2027-03-28T08:00:00Z', end: '2027-03-28T09:30:00Z', timeZone: 'Europe/London' },
        '2027-03-28',
      ),
    ).toEqual({ startMinute: 540, endMinute: 630 });
  });

  it.each([
    ['2027-03-01', { startMinute: 1380, endMinute: 1440 }],
    ['2027-03-02', { startMinute: 0, endMinute: 60 }],
  ])('clips an overnight booking to %s', (date, expectedInterval) => {
    const booking = { start: '2027-03-01T23:00:00Z', end: '2027-03-02T01:00:00Z', timeZone: 'UTC' };

    expect(getMinuteInterval(booking, date)).toEqual(expectedInterval);
  });
});

it('trimOvernightHours limits a whole-day interval to the opening hours', () => {
  expect(trimOvernightHours(buildIntervals('0-24')[0], buildIntervals('9-12 13-17'))).toEqual(
    buildIntervals('9-17')[0],
  );
});

it('listCoveringHours includes partly covered hours', () => {
  expect(listCoveringHours(buildIntervals('8.5-10 11-12'))).toEqual([8, 9, 10, 11]);
});
