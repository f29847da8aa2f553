import { describe, expect, it } from 'vitest';
import {
  findFreeRange,
  getOvernightTime,
  resolveTapTime,
  validateEntryRange,
} from './time-rules.js';

function createInstant(time) {
  return time && new Date(`2027-03-02T${time}Z`).toISOString();
}

function createRange([startTime, endTime]) {
  return { startedAt: createInstant(startTime), endedAt: createInstant(endTime) };
}

const NOW = new Date(createInstant('12:00'));

it.each([
  ['uses now without tappedAt', undefined, undefined, '12:00'],
  ['ignores a clock offset of 29 seconds', '11:00', '11:59:31', '11:00'],
  ['corrects a clock that is 30 seconds slow', '11:00', '11:59:30', '11:00:30'],
  ['corrects a clock that is 30 seconds fast', '11:00', '12:00:30', '10:59:30'],
  ["is at least the job's creation", '07:59', '12:00', '08:00'],
  ['is at most now', '12:01', '12:00', '12:00'],
])('resolveTapTime %s', (_description, tapTime, sendTime, expectedTime) => {
  const deviceTimes = { tappedAt: createInstant(tapTime), sentAt: createInstant(sendTime) };

  expect(resolveTapTime(deviceTimes, createInstant('08:00'), NOW)).toBe(
    createInstant(expectedTime),
  );
});

it.each([
  ['2027-03-01T23:00-05:00', '2027-03-02T03:00-05:00'],
  ['2027-03-02T02:59-05:00', '2027-03-02T03:00-05:00'],
  ['2027-03-02T03:00-05:00', '2027-03-03T03:00-05:00'],
  ['2027-03-13T20:00-05:00', '2027-03-14T03:00-04:00'],
  ['2027-11-06T20:00-04:00', '2027-11-07T03:00-05:00'],
])('getOvernightTime after %s is %s', (startedAt, expected) => {
  expect(getOvernightTime(startedAt, 'America/New_York')).toEqual(new Date(expected));
});

it.each([
  ['starts at the end of an entry that contains the start', ['08:00', '10:00'], ['10:00', null]],
  ['ends at the start of a later entry', ['10:00', '11:00'], ['09:00', '10:00']],
  ['is undefined within a running timer', ['08:00', null], undefined],
])('findFreeRange %s', (_description, entryTimes, expectedTimes) => {
  expect(findFreeRange(createRange(['09:00', null]), [createRange(entryTimes)])).toEqual(
    expectedTimes && createRange(expectedTimes),
  );
});

describe('validateEntryRange', () => {
  it('accepts 24 hours that end now', () => {
    const range = { startedAt: '2027-03-01T12:00Z', endedAt: NOW.toISOString() };

    expect(() => validateEntryRange(range, NOW)).not.toThrow();
  });

  it.each([
    ['more than 24 hours', '2027-03-01T11:59:59Z', '2027-03-02T12:00Z'],
    ['an empty range', '2027-03-02T11:00Z', '2027-03-02T11:00Z'],
    ['a future end', '2027-03-02T11:00Z', '2027-03-02T12:00:01Z'],
  ])('rejects %s', (_description, startedAt, endedAt) => {
    expect(() => validateEntryRange({ startedAt, endedAt }, NOW)).toThrow(
      expect.objectContaining({ code: 'INVALID_TIME_RANGE' }),
    );
  });
});
