import { expect, it } from 'vitest';
import { buildLine, buildWork, PRICING } from '../../../test/factories/job-work.js';
import {
  createGroupSummarizer,
  getGroupTitle,
  listEmptiedGroupIds,
  listUnapprovedWork,
} from './group-rules.js';
import { editLine } from './line-rules.js';

it('skips discounts when it derives a title', () => {
  const lines = [buildLine('approved', -5, { description: 'Coupon' }), buildLine('draft', 50)];

  expect(getGroupTitle(null, lines)).toBe('Brake pads');
});

it('treats a group with only a discount as empty', () => {
  const line = buildLine('draft', 100);
  const discount = buildLine('approved', -10, { groupId: line.groupId });

  expect(listEmptiedGroupIds([line, discount], [discount])).toEqual([line.groupId]);
});

it('gives a group with a draft line status draft', () => {
  const line = buildLine('approved', 100);
  const work = buildWork([line, buildLine('draft', 50, { groupId: line.groupId })]);

  expect(createGroupSummarizer(work)(work.groups[0])).toMatchObject({
    status: 'draft',
    subtotal: 150,
  });
});

it('reports the difference of an increase as unapproved', () => {
  const work = buildWork([editLine(buildLine('approved', 100), { unitPrice: 130 }, PRICING)]);

  expect(listUnapprovedWork(work)).toMatchObject([{ isIncrease: true, additionalSubtotal: 30 }]);
});
