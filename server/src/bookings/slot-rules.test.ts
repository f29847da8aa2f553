import { describe, expect, it } from 'vitest';
import { countFreeBays, listDaySlots } from './slot-rules.js';

function listMondayStarts(periods, slotMinutes) {
  const hours = periods.map(([opensAt, closesAt]) => ({ weekday: 1, opensAt, closesAt }));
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

describe('countFreeBays', () => {
  it('ignores a booking that ends when the interval starts', () => {
    expect(countFreeBays(1, [{ start: '09', end: '10' }], { start: '10', end: '11' })).toBe(1);
  });

  it('counts consecutive bookings as one bay', () => {
    const bookings = [
      { start: '09', end: '10' },
      { start: '10', end: '11' },
    ];

    expect(countFreeBays(2, bookings, { start: '09', end: '11' })).toBe(1);
  });
});
