import { expect, it } from 'vitest';
import { createDueText } from './due-text-rules.js';

const REMINDER = { title: 'Oil', dueDate: '2027-02-06', dueOdometer: 94_420, odometerUnit: 'km' };

it.each([
  ['+15125550163', 'Oil: due on Feb 6, 2027 or at 94,420 km.'],
  ['+447700900123', 'Oil: due on 6 Feb 2027 or at 94,420 km.'],
  ['+491712345678', 'Oil: due on 6 Feb 2027 or at 94.420 km.'],
])('uses the formats of the country of %s', (ownerPhone, expectedText) => {
  expect(createDueText(REMINDER, ownerPhone)).toBe(expectedText);
});
