import { createRepairedResult, listUnquotedFindings } from './finding-review-rules';

const FINDING = { name: 'Horn', rating: 'urgent', note: 'No sound', lineItemId: null } as const;
const INSPECTION = { jobId: 'job', isOpen: true, sharedAt: '2027-01-11T09:00:00Z' };

it.each([
  ['an urgent finding', {}, 1],
  ['an advisory finding', { rating: 'advisory' }, 1],
  ['a good item', { rating: 'good' }, 0],
  ['a quoted finding', { lineItemId: 'line' }, 0],
] as const)('counts %s with %j as %i to review', (_title, overrides, expectedCount) => {
  const items = [{ ...FINDING, ...overrides }];

  expect(listUnquotedFindings({ ...INSPECTION, items })).toHaveLength(expectedCount);
});

it('lists no finding of an unshared inspection', () => {
  expect(listUnquotedFindings({ ...INSPECTION, sharedAt: null, items: [FINDING] })).toEqual([]);
});

it('keeps the rating and note of a repaired finding in its note', () => {
  expect(createRepairedResult(FINDING)).toEqual({
    name: 'Horn',
    rating: 'good',
    note: 'Repaired, was urgent · No sound',
  });
});
