import { describe, expect, it } from 'vitest';
import { countFreeBays } from './capacity-rules.js';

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

  it('returns 0 for an overbooked interval', () => {
    const interval = { start: '09', end: '10' };

    expect(countFreeBays(1, [interval, interval], interval)).toBe(0);
  });
});
