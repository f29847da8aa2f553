import { formatDay, formatDayOrTime, formatElapsedTime, formatTimeOfDay } from './dates';

const NOW = new Date('2027-03-02T01:30:00Z');

it.each([
  ['America/Los_Angeles', 'today'],
  ['Europe/London', 'yesterday'],
])('names the day in the time zone %s', (timeZone, expectedDay) => {
  expect(formatDay('2027-03-01T18:00:00Z', timeZone, NOW)).toBe(expectedDay);
});

it.each([
  ['2027-03-02T01:30:20Z', 'just now'],
  ['2027-03-02T01:28:00Z', '2 min ago'],
  ['2027-03-01T22:00:00Z', '3 h ago'],
])('describes %s as "%s"', (instant, expectedText) => {
  expect(formatElapsedTime(instant, NOW)).toBe(expectedText);
});

it.each([
  ['2027-03-03T12:00:00Z', 'tomorrow'],
  ['2027-03-04T12:00:00Z', 'Thu'],
  ['2027-03-09T12:00:00Z', 'Mar 9'],
])('abbreviates the future instant %s as "%s"', (instant, expectedText) => {
  expect(formatDayOrTime(instant, 'UTC', NOW)).toBe(expectedText);
});

it.each([
  [true, '15:30', /^15:30$/],
  [true, '00:30', /^00:30$/],
  [false, '15:30', /^3:30\s/],
])('with uses24hourClock %s, formats %s', (uses24hourClock, time, expectedPattern) => {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
    .mockReturnValueOnce([{ uses24hourClock }]);

  expect(formatTimeOfDay(time)).toMatch(expectedPattern);
});
