import { describe, expect, it } from 'vitest';
import { listDaySlots, listPermittedEnds } from './slot-rules.js';

function buildMondayHours(periods) {
  return periods.map(([opensAt, closesAt]) => ({ weekday: 1, opensAt, closesAt }));
}

function listMondayStarts(periods, slotMinutes) {
  const hours = buildMondayHours(periods);
  return listDaySlots({ hours, slotMinutes, timeZone: 'UTC' }, '2027-03-01').map((slot) =>
    slot.start.slice(11, 16),
  );
}

describe('listDaySlots', () => {
  it.each([
    ['2027-03-26', '2027-03-26T09:00:00.000Z'],
    ['2027-03-29', '2027-03-29T08:00:00.000Z'],
  ])('opens 09:00 in London on %s at %s', (date, expectedStart) => {
    const hours = [1, 5].map((weekday) => ({ weekday, opensAt: '09:00', closesAt: '17:00' }));

    const [firstSlot] = listDaySlots({ hours, slotMinutes: 60, timeZone: 'Europe/London' }, date);

    expect(firstSlot.start).toBe(expectedStart);
  });

  it('has no slot that ends after closing', () => {
    expect(listMondayStarts([['09:00', '11:00']], 45)).toEqual(['09:00', '09:45']);
  });

  it('has no slot during a break', () => {
    expect(
      listMondayStarts(
        [
          ['13:00', '14:00'],
          ['11:00', '12:00'],
        ],
        60,
      ),
    ).toEqual(['11:00', '13:00']);
  });
});

describe('listPermittedEnds', () => {
  it.each([
    [
      'each slot end until closing, across a break',
      ['10:00', '11:00'],
      ['11:00', '12:00', '14:00', '15:00'],
    ],
    ['the slot ends of an adjoining period', ['13:00', '14:00'], ['14:00', '15:00']],
    ['no later end for a booking outside the hours', ['18:00', '20:00'], ['20:00']],
    ['the current end of a booking shorter than a slot', ['14:00', '14:30'], ['14:30', '15:00']],
  ])('lists %s', (_caseName, times, expectedTimes) => {
    const hours = buildMondayHours([
      ['09:00', '12:00'],
      ['13:00', '14:00'],
      ['14:00', '15:00'],
    ]);
    const [start, end] = times.map((time) => `2027-03-01T${time}:00.000Z`);

    const ends = listPermittedEnds({ hours, slotMinutes: 60, timeZone: 'UTC' }, { start, end });

    expect(ends.map((instant) => instant.slice(11, 16))).toEqual(expectedTimes);
  });
});
