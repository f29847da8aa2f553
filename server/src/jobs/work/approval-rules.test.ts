import { expect, it } from 'vitest';
import { buildLine, PRICING } from '../../../test/factories/job-work.js';
import {
  approveLines,
  calculateApprovalLimit,
  describeApprovedWork,
  listActiveLines,
  listApprovedLines,
  removeLine,
} from './approval-rules.js';
import { editLine } from './line-rules.js';

it('counts every line that is not declined as active', () => {
  const lines = ['draft', 'sent', 'approved', 'declined'].map((status) => buildLine(status, 10));

  expect(listActiveLines(lines)).toEqual(lines.slice(0, 3));
});

it('counts an unapproved increase at its previous total', () => {
  const line = editLine(buildLine('approved', 100), { qty: 2 }, PRICING);

  expect(listApprovedLines([line])).toMatchObject([{ total: 100 }]);
});

it('omits the discount of an unapproved group', () => {
  const line = buildLine('draft', 100);
  const discount = buildLine('approved', -10, { groupId: line.groupId });

  expect(listApprovedLines([line, discount])).toEqual([]);
});

it('approves only the selected lines', () => {
  const lines = [buildLine('sent', 100), buildLine('sent', 50)];

  expect(approveLines(lines, ({ total }) => total === 50)).toMatchObject([
    { status: 'sent' },
    { status: 'approved', approvedValues: { total: 50 } },
  ]);
});

it('keeps a removed approved discount as a draft at 0', () => {
  const discount = buildLine('approved', -10, { groupId: null });

  expect(removeLine([buildLine('approved', 100), discount], discount, PRICING)[1]).toMatchObject({
    status: 'draft',
    total: 0,
  });
});

it('keeps the approval limit after a reduction', () => {
  const line = editLine(buildLine('approved', 100), { unitPrice: 60 }, PRICING);

  expect(calculateApprovalLimit([line], PRICING)).toBe(110);
});

it.each([
  ['approved', 'Fitting'],
  ['declined', 'Brake pads'],
])('describes a part with %s labour as %s', (status, expected) => {
  const labour = buildLine(status, 50, { kind: 'labour', description: 'Fitting' });

  expect(describeApprovedWork([buildLine('approved', 100), labour])).toBe(expected);
});
