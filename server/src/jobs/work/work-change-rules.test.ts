import { describe, expect, it } from 'vitest';
import { createAnswerChange, listApprovalChanges } from './work-change-rules.js';

function buildLine(id, status, overrides = {}) {
  return { id, status, description: id, kind: 'part', qty: 1, ratePct: null, ...overrides };
}

describe('listApprovalChanges', () => {
  it('returns one change per transition', () => {
    const oldLines = ['Pads', 'Discs', 'Wipers'].map((id) => buildLine(id, 'draft'));
    const newLines = [
      buildLine('Pads', 'approved'),
      buildLine('Discs', 'approved'),
      buildLine('Wipers', 'declined'),
    ];

    expect(listApprovalChanges(oldLines, newLines)).toMatchObject([
      { subject: 'Pads, Discs' },
      { subject: 'Wipers' },
    ]);
  });

  it('omits a reverted increase', () => {
    expect(
      listApprovalChanges(
        [buildLine('Pads', 'draft', { qty: 2 })],
        [buildLine('Pads', 'approved')],
      ),
    ).toEqual([]);
  });
});

it.each([
  ['approved', null, 300],
  ['approved', { total: 200 }, 200],
  ['declined', null, 100],
])(
  'createAnswerChange of %s with partialApproval %j approves %d',
  (status, partialApproval, approvedTotal) => {
    const estimate = { status, partialApproval, total: 300, previouslyApprovedTotal: 100 };

    expect(createAnswerChange(estimate).after).toMatchObject({ approvedTotal });
  },
);
