import { expect, it } from 'vitest';
import { getZoneOffsets, isNamedTimeZone, toInstant, toLocalTime } from './time-zone-rules.js';

it.each([
  ['America/Vancouver', '2027-01-19T16:00Z'],
  ['America/Edmonton', '2027-01-19T15:00Z'],
  ['america/toronto', '2027-01-19T14:00Z'],
  ['Asia/Kathmandu', '2027-01-19T03:15Z'],
  ['+05:30', '2027-01-19T03:30Z'],
  ['GMT-03:00', '2027-01-19T12:00Z'],
])('converts between 09:00 in %s and %s', (timeZone, instant) => {
  const localTime = new Date('2027-01-19T09:00Z');

  expect(toInstant(localTime, timeZone)).toEqual(new Date(instant));
  expect(toLocalTime(instant, timeZone)).toEqual(localTime);
});

it('moves a skipped local time forward', () => {
  expect(toInstant(new Date('2026-03-08T02:30Z'), 'America/Toronto')).toEqual(
    new Date('2026-03-08T03:30-04:00'),
  );
});

it('reads a repeated local time as its first occurrence', () => {
  expect(toInstant(new Date('2026-11-01T01:30Z'), 'America/Toronto')).toEqual(
    new Date('2026-11-01T01:30-04:00'),
  );
});

it.each(['constructor', '__proto__', 'America_Toronto', 'Mars/Olympus'])(
  'does not accept %s as a named zone',
  (timeZone) => {
    expect(isNamedTimeZone(timeZone)).toBe(false);
  },
);

it('lists only the transitions of the given years', () => {
  expect(getZoneOffsets('Europe/London', 2026, 2026)).toEqual({
    transitions: [Date.parse('2026-03-29T01:00Z') / 1000, Date.parse('2026-10-25T01:00Z') / 1000],
    offsetSeconds: [0, 3600, 0],
  });
});
