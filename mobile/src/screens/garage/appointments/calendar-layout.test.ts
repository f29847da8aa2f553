import { assignColumns, getMinuteInterval, listCoveringHours } from './calendar-layout';

function buildIntervals(text) {
  return text.split(' ').map((range) => {
    const [startHour, endHour] = range.split('-');
    return { startMinute: startHour * 60, endMinute: endHour * 60 };
  });
}

it.each([
  ['keeps adjacent intervals in one column', '9-10 10-11', '0/1 0/1'],
  ['places overlapping intervals side by side', '10-12 11-12', '0/2 1/2'],
  ['reuses a column that has become free', '9-12 9-10 10-11', '0/2 1/2 1/2'],
  [
    'gives a transitive overlap group one column count',
    '9-11 10-13 12-14 12-13',
    '0/3 1/3 0/3 2/3',
  ],
  ['counts the columns of each group separately', '9-10 9-10 14-15', '0/2 1/2 0/1'],
  ['sorts its input by start', '14-15 9-11 10-11', '0/2 1/2 0/1'],
])('assignColumns %s', (_name, ranges, expectedPositions) => {
  const positions = assignColumns(buildIntervals(ranges)).map(
    ({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`,
  );

  expect(positions.join(' ')).toBe(expectedPositions);
});

describe('getMinuteInterval', () => {
  it('uses the wall clock on the day of a daylight saving change', () => {
    expect(
      getMinuteInterval('2027-03-28T08:00:00Z', '2027-03-28T09:30:00Z', 'Europe/London'),
    ).toEqual({ startMinute: 540, endMinute: 630 });
  });

  it('clips an interval at midnight', () => {
    expect(
      getMinuteInterval('2027-03-02T04:00:00Z', '2027-03-02T06:00:00Z', 'America/Toronto'),
    ).toEqual({ startMinute: 1380, endMinute: 1440 });
  });
});

it('listCoveringHours includes partly covered hours', () => {
  expect(listCoveringHours(buildIntervals('8.5-10 11-12'))).toEqual([8, 9, 10, 11]);
});
