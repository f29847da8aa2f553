import { expect, it } from 'vitest';
import { calculateNextLimits, createSchedule } from './reminder-rules.js';

it('sets dueFrom to local midnight 14 days before dueDate', () => {
  const { dueFrom } = createSchedule({ dueDate: '2027-03-15' }, 'America/Toronto');

  expect(dueFrom).toBe('2027-03-01T05:00:00.000Z');
});

it('sets no dueFrom without dueDate', () => {
  expect(createSchedule({ dueOdometer: 0 })).toEqual({
    dueDate: null,
    dueFrom: null,
    dueOdometer: 0,
  });
});

it('requires dueDate or dueOdometer', () => {
  expect(() => createSchedule({})).toThrow('dueDate: Required');
});

it.each([
  ['2027-03-01', '2028-03-15'],
  ['2027-04-10', '2028-03-15'],
  ['2028-06-01', '2029-03-15'],
])('moves a yearly 2027-03-15 that is completed on %s to %s', (today, dueDate) => {
  const limits = calculateNextLimits({ dueDate: '2027-03-15', repeatMonths: 12 }, today);

  expect(limits).toEqual({ dueDate, dueOdometer: null });
});

it('starts both intervals at the completion when repeatDistance is set', () => {
  const reminder = {
    dueDate: '2027-06-15',
    repeatMonths: 6,
    repeatDistance: 8000,
    odometer: 51_000,
  };

  expect(calculateNextLimits(reminder, '2027-03-01')).toEqual({
    dueDate: '2027-09-01',
    dueOdometer: 59_000,
  });
});
