import { expect, it } from 'vitest';
import { buildLine, buildRateLine, PRICING } from '../../../test/factories/job-work.js';
import { applyLineEdit, declineLine, editLine } from './line-rules.js';

it('keeps the approval of a reduced line', () => {
  expect(editLine(buildLine('approved', 100), { unitPrice: 90 }, PRICING).status).toBe('approved');
});

it('resets an increased line to draft', () => {
  expect(editLine(buildLine('approved', 100), { qty: 2 }, PRICING)).toMatchObject({
    status: 'draft',
    total: 200,
  });
});

it.each([
  ['fee', { ratePct: 4 }, 'approved'],
  ['fee', { maxAmount: 20 }, 'approved'],
  ['fee', { ratePct: 6 }, 'draft'],
  ['fee', { maxAmount: 40 }, 'draft'],
  ['fee', { maxAmount: null }, 'draft'],
  ['fee', { ratePct: null, unitPrice: 1 }, 'draft'],
  ['discount', { ratePct: 6 }, 'approved'],
  ['discount', { ratePct: 4 }, 'draft'],
])('gives an approved 5%% %s edited with %o status %s', (kind, edit, expectedStatus) => {
  const line = buildRateLine(kind, 5, kind === 'fee' ? 30 : null);

  expect(editLine(line, edit, PRICING).status).toBe(expectedStatus);
});

it('keeps the approval of a line whose stored total has more decimals than the currency', () => {
  const pricing = { ...PRICING, currency: 'JPY' };

  expect(editLine(buildLine('approved', 992.5), { description: 'Pads' }, pricing).status).toBe(
    'approved',
  );
});

it('treats less tax as an increase for an exempt customer with inclusive prices', () => {
  const pricing = { ...PRICING, isTaxInclusive: true, isTaxExempt: true };

  expect(editLine(buildLine('approved', 110), { taxable: false }, pricing).status).toBe('draft');
});

it('restores the previous values of a declined increase', () => {
  const line = buildLine('approved', 100);

  expect(declineLine(editLine(line, { qty: 2 }, PRICING))).toEqual(line);
});

it('resets the declined lines of the edited group only', () => {
  const line = buildLine('declined', 100);
  const lines = [
    line,
    buildLine('declined', 50, { groupId: line.groupId }),
    buildLine('declined', 20),
  ];

  expect(applyLineEdit(lines, line, { qty: 2 }, PRICING).map(({ status }) => status)).toEqual([
    'draft',
    'draft',
    'declined',
  ]);
});
