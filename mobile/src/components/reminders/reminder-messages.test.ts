import { formatDueText } from './reminder-messages';

it.each([
  ['2027-03-10', 420, 'Due in 9 days or 420\u00A0km'],
  ['2027-03-02', null, 'Due in 1 day'],
  ['2027-03-01', 420, 'Due now'],
  ['2027-02-27', 420, 'Overdue by 2 days'],
  [null, -30, 'Overdue by 30\u00A0km'],
])(
  'describes due date %s and remaining distance %s as "%s"',
  (dueDate, remainingDistance, expectedText) => {
    const reminder = { status: 'due', odometerUnit: 'km', dueDate, remainingDistance };

    expect(formatDueText(reminder, new Date(2027, 2, 1, 23))).toBe(expectedText);
  },
);
