import { expect, it } from 'vitest';
import { buildLine } from '../../../test/factories/job-work.js';
import { applyLineEdit, declineLine, editLine } from './line-rules.js';

it('keeps the approval of a reduced line', () => {
  expect(editLine(buildLine('approved', 100), { unitPrice: 90 }).status).toBe('approved');
});

it('resets an increased line to draft', () => {
  expect(editLine(buildLine('approved', 100), { qty: 2 })).toMatchObject({
    status: 'draft',
    total: 200,
  });
});

it('restores the previous values of a declined increase', () => {
  const line = buildLine('approved', 100);

  expect(declineLine(editLine(line, { qty: 2 }))).toEqual(line);
});

it('resets the declined lines of the edited group only', () => {
  const line = buildLine('declined', 100);
  const lines = [
    line,
    buildLine('declined', 50, { groupId: line.groupId }),
    buildLine('declined', 20),
  ];

  expect(applyLineEdit(lines, line, { qty: 2 }).map(({ status }) => status)).toEqual([
    'draft',
    'draft',
    'declined',
  ]);
});
