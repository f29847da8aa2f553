import { expect, it } from 'vitest';
import { listConflicts } from './conflict-rules.js';

const MONDAY = '2027-03-01';
const NOW = new Date(`${MONDAY}T08:00Z`);
const SCHEDULE = {
  bays: 1,
  timeZone: 'UTC',
  hours: [
    { weekday: 1, opensAt: '09:00', closesAt: '12:00' },
    { weekday: 1, opensAt: '12:00', closesAt: '17:00' },
  ],
};

function buildBooking(startTime, endTime, status = 'confirmed') {
  return { start: `${MONDAY}T${startTime}:00.000Z`, end: `${MONDAY}T${endTime}:00.000Z`, status };
}

function listReasons(bookings, schedule = SCHEDULE) {
  return listConflicts(schedule, bookings, NOW).map(({ reason }) => reason);
}

it.each([
  ['08:30', '09:30', ['outside_hours']],
  ['16:30', '17:30', ['outside_hours']],
  ['11:00', '13:00', []],
])('classifies a booking from %s to %s as %j', (startTime, endTime, expectedReasons) => {
  expect(listReasons([buildBooking(startTime, endTime)])).toEqual(expectedReasons);
});

it('reports a booking on a closure date', () => {
  const schedule = { ...SCHEDULE, closureDates: [MONDAY] };

  expect(listReasons([buildBooking('10:00', '11:00')], schedule)).toEqual(['closure_date']);
});

it('ignores a booking whose start is past', () => {
  expect(listReasons([buildBooking('07:00', '09:00')])).toEqual([]);
});

it.each([
  ['checked_in', ['over_capacity']],
  ['requested', []],
])('classifies a booking that starts during a %s booking as %j', (status, expectedReasons) => {
  const bookings = [buildBooking('09:00', '11:00', status), buildBooking('10:00', '11:00')];

  expect(listReasons(bookings)).toEqual(expectedReasons);
});
