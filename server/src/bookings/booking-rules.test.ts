import { describe, expect, it } from 'vitest';
import {
  calculateExpiryCutoff,
  calculateReminderTime,
  isStatusChangeAllowed,
} from './booking-rules.js';

const NOW = new Date('2027-03-01T10:00Z');

it.each([
  ['requested', 'confirmed', true],
  ['requested', 'checked_in', false],
  ['confirmed', 'no_show', true],
  ['checked_in', 'cancelled', false],
  ['cancelled', 'confirmed', false],
])('allows a status change from %s to %s: %s', (currentStatus, newStatus, isAllowed) => {
  expect(isStatusChangeAllowed(currentStatus, newStatus)).toBe(isAllowed);
});

describe('calculateReminderTime', () => {
  it('returns 24 hours before the start of a confirmed booking', () => {
    const booking = { status: 'confirmed', start: '2027-03-03T09:00Z' };

    expect(calculateReminderTime(booking, NOW)).toEqual(new Date('2027-03-02T09:00Z'));
  });

  it('returns null for a start within 24 hours', () => {
    expect(
      calculateReminderTime({ status: 'confirmed', start: '2027-03-02T10:00Z' }, NOW),
    ).toBeNull();
  });

  it('returns null for a requested booking', () => {
    expect(
      calculateReminderTime({ status: 'requested', start: '2027-03-03T09:00Z' }, NOW),
    ).toBeNull();
  });
});

it('expires a request 24 hours after its start', () => {
  expect(calculateExpiryCutoff(NOW)).toEqual(new Date('2027-02-28T10:00Z'));
});
