import { listOpeningIntervals } from './appointment-rules';

const MONDAY = '2027-03-01';
const LOCATION = {
  hours: [{ weekday: 1, opensAt: '09:00', closesAt: '12:00' }],
  closureDates: [],
};

it('lists no opening interval on a closure date', () => {
  expect(listOpeningIntervals({ ...LOCATION, closureDates: [MONDAY] }, MONDAY)).toEqual([]);
});
