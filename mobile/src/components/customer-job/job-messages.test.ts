import { formatPickupTime, formatPromisedTime, formatStageSentence } from './job-messages';

const timeZone = 'UTC';
const pickupPeriods = [
  { opensAt: '2027-03-05T08:00:00Z', closesAt: '2027-03-05T10:00:00Z' },
  { opensAt: '2027-03-05T11:00:00Z', closesAt: '2027-03-05T12:00:00Z' },
  { opensAt: '2027-03-08T09:00:00Z', closesAt: '2027-03-08T12:00:00Z' },
];

it.each([
  ['before a break', '2027-03-05T09:00:00Z', /^Pick it up by 10:00.* or from 11:00.* to 12:00/],
  ['during a break', '2027-03-05T10:00:00Z', /^Closed now\. Pick it up today from 11:00/],
  ['in the last period', '2027-03-05T11:00:00Z', /^Pick it up by 12:00\D*$/],
  ['after closing', '2027-03-05T12:00:00Z', /^Closed now\. Pick it up on Mon.* from 0?9:00/],
  ['on a closed day', '2027-03-07T12:00:00Z', /^Closed now\. Pick it up tomorrow from 0?9:00/],
])('formats the pickup time %s', (_caseName, now, expectedText) => {
  expect(formatPickupTime({ pickupPeriods, timeZone }, new Date(now))).toMatch(expectedText);
});

it('returns no pickup time after the last period', () => {
  expect(formatPickupTime({ pickupPeriods, timeZone }, new Date('2027-03-09'))).toBeNull();
});

it.each([
  ['future', '2027-03-05T09:00:00Z', /^Ready today by 10:00/],
  ['past', '2027-03-05T11:00:00Z', /^Taking longer than planned/],
])('formats a %s promised time', (_caseName, now, expectedText) => {
  const job = { promisedAt: '2027-03-05T10:00:00Z', timeZone };

  expect(formatPromisedTime(job, new Date(now))).toMatch(expectedText);
});

it('adds the make to a numeric model in the stage sentence', () => {
  const job = { stage: 'ready', vehicle: { year: 2020, make: 'Ram', model: '1500' } };

  expect(formatStageSentence(job, 'Your')).toBe('Your Ram 1500 is ready');
});
