import { splitDayPeriod } from './appointment-messages';

it.each([
  ['en-US', '10:30\u202FAM', { time: '10:30', dayPeriod: 'AM' }],
  ['es-CO', '10:30 a. m.', { time: '10:30', dayPeriod: 'a. m.' }],
  ['en-GB', '10:30', { time: '10:30', dayPeriod: '' }],
  ['fr-CA', '10 h 30', { time: '10 h 30', dayPeriod: '' }],
  ['ko-KR', '오전 10:30', { time: '오전 10:30', dayPeriod: '' }],
])('keeps the hour and minute together in %s', (_locale, timeText, expected) => {
  expect(splitDayPeriod(timeText)).toEqual(expected);
});
