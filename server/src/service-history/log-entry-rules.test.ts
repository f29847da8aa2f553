import { expect, it } from 'vitest';
import { calculateReadingTime } from './log-entry-rules.js';

const NOW = new Date('2027-03-02T15:00Z');

it('returns the local end of the day for a past date', () => {
  expect(calculateReadingTime('2027-03-01', 'America/Toronto', NOW)).toEqual(
    new Date('2027-03-01T23:59-05:00'),
  );
});

it('returns now for the current date', () => {
  expect(calculateReadingTime('2027-03-02', 'America/Toronto', NOW)).toEqual(NOW);
});
