import { expect, it } from 'vitest';
import { createSchedule } from './reminder-rules.js';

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
