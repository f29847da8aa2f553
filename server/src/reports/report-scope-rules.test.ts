import { expect, it } from 'vitest';
import { createReportScope, validateTakingsAccess } from './report-scope-rules.js';

const LOCATIONS = { currentDates: ['2027-03-01', '2027-03-02'], latestDate: '2027-03-02' };

it.each([
  [{}, { from: '2027-03-02', to: '2027-03-02' }],
  [{ to: '2027-02-10' }, { from: '2027-02-10', to: '2027-02-10' }],
  [{ from: '2027-02-10' }, { from: '2027-02-10', to: '2027-03-02' }],
])('createReportScope completes %j to %j', (query, expected) => {
  expect(createReportScope(LOCATIONS, query)).toMatchObject(expected);
});

it.each([
  ['admin', '2027-02-01', '2027-02-28'],
  ['advisor', '2027-03-01', '2027-03-01'],
])('lets an %s read the takings from %s to %s', (role, from, to) => {
  expect(() => validateTakingsAccess(role, { ...LOCATIONS, from, to })).not.toThrow();
});

it.each([
  ['advisor', '2027-02-28', '2027-02-28'],
  ['advisor', '2027-03-01', '2027-03-02'],
  ['mechanic', '2027-03-02', '2027-03-02'],
])('denies the role %s the takings from %s to %s', (role, from, to) => {
  expect(() => validateTakingsAccess(role, { ...LOCATIONS, from, to })).toThrow(
    expect.objectContaining({ code: 'FORBIDDEN' }),
  );
});
