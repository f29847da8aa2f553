import { suggestPromisedTime } from './promised-time-rules';

const LOCATION = {
  timeZone: 'America/Toronto',
  closureDates: [],
  hours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opensAt: '09:00', closesAt: '17:00' })),
};

it('suggests the hour four hours ahead while the location is open', () => {
  const now = new Date('2027-01-08T10:20:00-05:00');

  expect(suggestPromisedTime(LOCATION, now)).toEqual({ date: '2027-01-08', time: '14:00' });
});

it('suggests the next opening instead of a time after closing', () => {
  const now = new Date('2027-01-08T15:20:00-05:00');

  expect(suggestPromisedTime(LOCATION, now)).toEqual({ date: '2027-01-11', time: '09:00' });
});

it('returns undefined for a location without opening hours', () => {
  expect(suggestPromisedTime({ ...LOCATION, hours: [] }, new Date())).toBeUndefined();
});
