import { expect, it } from 'vitest';
import { buildLine, buildWork } from '../../../test/factories/job-work.js';
import { validateApprovalLimit, validateExpectedTotal, validateLineLimits } from './limit-rules.js';

it('rejects more than 200 lines', () => {
  const lines = Array.from({ length: 201 }, () => buildLine('draft', 1));

  expect(() => validateLineLimits(buildWork(lines))).toThrow('lineCount 201');
});

it('rejects a sum above MAX_TOTAL', () => {
  expect(() => validateLineLimits(buildWork([buildLine('draft', 1e12)]))).toThrow(
    'amountSum 1000000000000',
  );
});

it('rejects separating an approved line from its discount', () => {
  const line = buildLine('approved', 100);
  const discount = buildLine('approved', -10, { groupId: line.groupId });
  const newLines = [{ ...line, groupId: 'other' }, discount];

  expect(() => validateApprovalLimit(buildWork([line, discount]), newLines, 'groupId')).toThrow(
    'from 99 to 110',
  );
});

it('rejects a stale expected total', () => {
  expect(() => validateExpectedTotal('expectedTotal', 100, 110)).toThrow(
    'expectedTotal is 100, but the total is 110',
  );
});
