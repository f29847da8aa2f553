import { expect, it } from 'vitest';
import { createInspectionReport, formatRatingCounts } from './inspection-rules.js';

it('reports the rated items of a shared inspection, urgent first', () => {
  const items = [{ rating: 'good' }, { rating: null }, { rating: 'urgent' }];
  const report = createInspectionReport({ sharedAt: '2027-01-04T10:00:00Z', items }, [], []);

  expect(report.findings).toMatchObject([{ rating: 'urgent' }, { rating: 'good' }]);
});

it('reports only the findings on an estimate while the inspection is not shared', () => {
  const items = ['sent-line', 'draft-line'].map((lineItemId) => ({ rating: 'urgent', lineItemId }));
  const report = createInspectionReport({ sharedAt: null, items }, [], ['sent-line']);

  expect(report.findings).toMatchObject([{ lineItemId: 'sent-line' }]);
});

it('omits ratings with a count of 0', () => {
  expect(formatRatingCounts([{ rating: 'good' }, { rating: 'urgent' }, { rating: 'good' }])).toBe(
    '1 urgent, 2 good',
  );
});
