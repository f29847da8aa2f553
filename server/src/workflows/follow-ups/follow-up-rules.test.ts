import { expect, it } from 'vitest';
import { isDueByDistance } from './follow-up-rules.js';

// 1 March in Toronto.
const NOW = new Date('2027-03-02T03:00Z');

it.each([
  ['service_due', '2027-03-15', false],
  ['service_due', '2027-03-16', true],
  ['service_due', null, true],
  ['declined_work', null, false],
])('isDueByDistance of %s with the date %s is %s', (kind, date, expected) => {
  expect(isDueByDistance({ kind, date, timeZone: 'America/Toronto' }, NOW)).toBe(expected);
});
