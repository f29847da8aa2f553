import { expect, it } from 'vitest';
import { calculateDuration, countOpeningMinutes, listDayIntervals } from './duration-rules.js';

const MONDAY = '2027-03-01';
const SCHEDULE = {
  timeZone: 'UTC',
  slotMinutes: 60,
  hours: [1, 3].flatMap((weekday) => [
    { weekday, opensAt: '09:00', closesAt: '12:00' },
    { weekday, opensAt: '13:00', closesAt: '17:00' },
  ]),
};

function createInstant(time, date = MONDAY) {
  return `${date}T${time}:00.000Z`;
}

it.each([
  [undefined, 60],
  [1, 60],
  [1.1, 120],
  [2, 120],
])('calculateDuration of %s labour hours is %d minutes', (labourHours, minuteCount) => {
  expect(calculateDuration(SCHEDULE, labourHours)).toEqual({ minuteCount });
});

it.each([
  ['skips a break', '10:00', { minuteCount: 240 }, createInstant('15:00')],
  ['ends at the start of a break', '10:00', { minuteCount: 120 }, createInstant('12:00')],
  ['ends at closing', '15:00', { minuteCount: 120 }, createInstant('17:00')],
  ['omits a start that would end after closing', '16:00', { minuteCount: 120 }, undefined],
  ['gives longer work the whole day', '09:00', { minuteCount: 600 }, createInstant('17:00')],
  [
    'continues a multi-day booking on the next open day',
    '16:00',
    { minuteCount: 120, isMultiDay: true },
    createInstant('10:00', '2027-03-03'),
  ],
])('listDayIntervals %s', (_description, startTime, duration, expectedEnd) => {
  const intervals = listDayIntervals(SCHEDULE, MONDAY, duration);

  expect(intervals.find(({ start }) => start === createInstant(startTime))?.end).toBe(expectedEnd);
});

it('countOpeningMinutes omits breaks and closed hours', () => {
  const interval = { start: createInstant('11:00'), end: createInstant('10:00', '2027-03-03') };

  expect(countOpeningMinutes(SCHEDULE, interval)).toBe(360);
});
