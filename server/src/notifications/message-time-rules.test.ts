import { expect, it } from 'vitest';
import { formatMessageTime } from './message-time-rules.js';

it.each([
  ['US', 'America/New_York', /^Mon, Mar 1 at 7:30\sPM$/],
  ['GB', 'Europe/London', /^Tue,? 2 Mar at 00:30$/],
  ['DE', 'Europe/Berlin', /^Tue,? 2 Mar at 01:30$/],
  ['AU', 'Australia/Sydney', /^Tue,? 2 Mar at 11:30\sAM$/],
])('uses the clock and date order of %s', (countryCode, timeZone, expected) => {
  expect(formatMessageTime('2027-03-02T00:30Z', { countryCode, timeZone })).toMatch(expected);
});
