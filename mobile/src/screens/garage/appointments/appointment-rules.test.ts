import { listEndInstants, listOpeningIntervals } from './appointment-rules';

const MONDAY = '2027-03-01';
const LOCATION = {
  slotMinutes: 60,
  hours: [{ weekday: 1, opensAt: '09:00', closesAt: '12:00' }],
  closureDates: [],
};

function listEndTimes(startTime, endTime) {
  const booking = {
    start: `${MONDAY}T${startTime}:00.000Z`,
    end: `${MONDAY}T${endTime}:00.000Z`,
    timeZone: 'UTC',
  };
  return listEndInstants(booking, LOCATION).map((instant) => instant.slice(11, 16));
}

it('lists no opening interval on a closure date', () => {
  expect(listOpeningIntervals({ ...LOCATION, closureDates: [MONDAY] }, MONDAY)).toEqual([]);
});

it('offers each slot end until closing', () => {
  expect(listEndTimes('10:00', '11:00')).toEqual(['11:00', '12:00']);
});

it('lets a booking outside the hours be shortened', () => {
  expect(listEndTimes('14:00', '16:00')).toEqual(['15:00', '16:00']);
});

it('offers the current end after a change of the slot length', () => {
  expect(listEndTimes('11:00', '11:30')).toEqual(['11:30', '12:00']);
});
