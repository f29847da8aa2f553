import { expect, it } from 'vitest';
import { describeBookingEvent } from './booking-message-rules.js';

const BOOKING = {
  status: 'confirmed',
  start: '2027-03-01T14:30:00.000Z',
  timeZone: 'UTC',
  locationName: 'Dupont Street',
  vehicle: { make: 'Honda', model: 'Civic' },
};

it.each([
  ['US', /Mon, Mar 1 at 2:30\sPM/],
  ['GB', /Mon,? 1 Mar at 14:30/],
  ['AU', /Mon,? 1 Mar at 2:30\sPM/],
  ['BR', /Mon,? 1 Mar at 14:30/],
  ['JP', /Mon, Mar 1 at 14:30/],
])('formats the start for country %s as %s', (countryCode, expectedPattern) => {
  expect(describeBookingEvent({ ...BOOKING, countryCode }, 'confirmed').text).toMatch(
    expectedPattern,
  );
});

it.each([
  ['confirmed', /Dupont Street is now confirmed for Mon,? 1 Mar at 14:30\.$/],
  ['requested', /Dupont Street is now requested for Mon,? 1 Mar at 14:30\.$/],
])('describes a rescheduled booking with status %s', (status, expectedPattern) => {
  const booking = { ...BOOKING, status, countryCode: 'GB' };

  expect(describeBookingEvent(booking, 'rescheduled').text).toMatch(expectedPattern);
});
