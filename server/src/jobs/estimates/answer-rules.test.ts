import { expect, it } from 'vitest';
import { buildLine, buildWork, PRICING } from '../../../test/factories/job-work.js';
import {
  answerSentLines,
  calculateApproval,
  createGroupFilter,
  createPartialApproval,
  listRevisedLines,
} from './answer-rules.js';

it('declines the whole group of a declined line', () => {
  const line = buildLine('sent', 50);
  const work = buildWork([
    line,
    buildLine('sent', 20, { groupId: line.groupId }),
    buildLine('sent', 100),
  ]);

  expect(calculateApproval(work, work.estimates[0], { declinedLineIds: [line.id] }).total).toBe(
    110,
  );
});

it('returns no partial approval when every line is approved', () => {
  const work = buildWork([buildLine('sent', 50)]);

  expect(createPartialApproval(work, work.estimates[0], {})).toBeNull();
});

it('rejects an approval that declines every line', () => {
  const work = buildWork([buildLine('sent', 50)]);
  const selection = { declinedLineIds: [work.lines[0].id] };

  expect(() => createPartialApproval(work, work.estimates[0], selection)).toThrow(
    'requires status declined',
  );
});

it('applies an approval to sent lines only', () => {
  const lines = [buildLine('sent', 50), buildLine('draft', 20)];

  expect(answerSentLines(lines, { status: 'approved', partialApproval: null })).toMatchObject([
    { status: 'approved' },
    { status: 'draft' },
  ]);
});

it('rejects an unknown groupId', () => {
  expect(() => createGroupFilter(buildWork([]), { groupIds: ['other'] })).toThrow(
    'groupIds: other',
  );
});

it('revises the lines of a declined version to drafts', () => {
  const line = buildLine('declined', 50);
  const estimates = [{ status: 'declined', lines: [line] }];

  expect(listRevisedLines({ lines: [line], estimates, pricing: PRICING })).toEqual([
    { ...line, status: 'draft' },
  ]);
});
