import { getOpeningStatus } from './opening-status';

const SCHEDULE = {
  timeZone: 'America/Toronto',
  closureDates: ['2027-03-08'],
  hours: [
    { weekday: 1, opensAt: '13:00', closesAt: '17:00', openUntil: '17:00' },
    { weekday: 1, opensAt: '09:00', closesAt: '11:00', openUntil: '11:00' },
    { weekday: 2, opensAt: '10:00', closesAt: '12:00', openUntil: '16:30' },
    { weekday: 2, opensAt: '12:00', closesAt: '16:30', openUntil: '16:30' },
  ],
};

it.each([
  ['during opening hours', '2027-03-01T10:00-05:00', /^Open until 11:00/],
  ['in the first of two adjoining periods', '2027-03-02T11:00-05:00', /^Open until (4|16):30/],
  ['before opening', '2027-03-01T08:00-05:00', /^Opens 0?9:00/],
  ['during a break', '2027-03-01T12:00-05:00', /^Opens 13?:00/],
  ['after closing', '2027-03-01T22:00-05:00', /^Opens Tue 10:00/],
  ['before a closure date', '2027-03-07T12:00-05:00', /^Opens Tue 10:00/],
  ['a week before the next opening', '2027-03-02T18:00-05:00', /^Closed now$/],
])('describes the location %s', (_caseName, instant, expectedPattern) => {
  expect(getOpeningStatus(SCHEDULE, new Date(instant)).label).toMatch(expectedPattern);
});
