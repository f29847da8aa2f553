import { expect, it } from 'vitest';
import { listDefaultReminders, listReminderIntervals } from './service-interval-rules.js';

const SOURCES = { odometerUnit: 'km', services: [], hasOtherLabour: false, openReminder: null };
const MOT = { serviceId: 'mot', title: 'MOT', months: 12, distance: null };
const OIL = { serviceId: 'oil', title: 'Oil', months: 24, distance: 30_000 };
const BELT = { serviceId: 'belt', title: 'Belt', months: null, distance: 100_000 };

function listReminders(overrides) {
  return listDefaultReminders({ ...SOURCES, ...overrides }, '2027-01-31', 50_000);
}

it.each([
  [{}, '2027-07-30', 60_000],
  [{ odometerUnit: 'mi' }, '2027-07-30', 56_214],
  [{ services: [{ ...MOT, months: 1 }] }, '2027-02-28', null],
  [{ services: [BELT] }, null, 150_000],
  [{ services: [OIL] }, '2029-01-31', 80_000],
])('listDefaultReminders with %j is %s or %s', (overrides, dueDate, dueOdometer) => {
  expect(listReminders(overrides)).toMatchObject([{ dueDate, dueOdometer }]);
});

it.each([
  ['an MOT', [MOT], false, ['MOT']],
  ['an MOT and other labour', [MOT], true, ['Next service', 'MOT']],
  ['a regular service and other labour', [OIL], true, ['Oil']],
  ['an MOT and a regular service', [MOT, OIL], false, ['Oil', 'MOT']],
])('lists the reminders of %s', (_description, services, hasOtherLabour, expected) => {
  expect(listReminders({ services, hasOtherLabour }).map(({ title }) => title)).toEqual(expected);
});

it.each([
  ['replaces the default reminder', [], 'Open'],
  ["does not replace a service's reminder", [MOT], 'MOT'],
])('openReminder %s', (_description, services, title) => {
  expect(listReminders({ services, openReminder: { title: 'Open' } })).toMatchObject([{ title }]);
});

it.each([
  [null, 'km', false],
  [40_000, 'km', true],
  [60_000, 'km', false],
  [25_000, 'mi', true],
  [30_000, 'mi', false],
])('gives a service with the distance %s %s isRegular %s', (distance, odometerUnit, isRegular) => {
  const services = [{ ...OIL, distance }];

  expect(listReminderIntervals({ ...SOURCES, odometerUnit, services })).toMatchObject([
    { isRegular },
  ]);
});
