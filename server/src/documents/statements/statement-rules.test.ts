import { describe, expect, it } from 'vitest';
import { createStatement, resolvePeriod } from './statement-rules.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

function buildPosting(kind, date, amount, overrides = {}) {
  return { kind, date, amount, sourceId: date, jobId: 'job', ...overrides };
}

it.each([
  [{}, { from: '2027-02-01', to: '2027-03-31' }],
  [{ to: '2027-04-01' }, { from: '2027-02-01', to: '2027-03-31' }],
  [{ to: '2027-01-15' }, { from: '2026-12-01', to: '2027-01-15' }],
])('resolvePeriod of %j on 31 March is %j', (query, expected) => {
  expect(resolvePeriod(query, '2027-03-31')).toEqual(expected);
});

describe('createStatement', () => {
  it.each([
    ['2027-02-28', 100, 100],
    ['2027-03-01', 0, 100],
    ['2027-03-31', 0, 100],
    ['2027-04-01', 0, 0],
  ])(
    'with an invoice of %s opens at %d and closes at %d',
    (date, openingBalance, closingBalance) => {
      expect(createStatement([buildPosting('invoice', date, 100)], MARCH)).toMatchObject({
        openingBalance,
        closingBalance,
      });
    },
  );

  it('ages an invoice up to the end of the period', () => {
    const invoice = buildPosting('invoice', '2027-02-01', 100, { dueDate: '2027-02-28' });

    expect(createStatement([invoice], MARCH).ageing.days31To60).toBe(100);
  });

  it('excludes the deposit of an uninvoiced job from the amount due', () => {
    const deposit = buildPosting('deposit', MARCH.from, -30, { isReserved: true });

    expect(createStatement([deposit], MARCH)).toMatchObject({ closingBalance: -30, balance: 0 });
  });

  it('adds the entries beyond 2,000 to the opening balance', () => {
    const postings = Array.from({ length: 2001 }, (_, index) =>
      buildPosting('invoice', MARCH.from, 5, { sourceId: index, jobId: index }),
    );

    expect(createStatement(postings, MARCH)).toMatchObject({
      openingBalance: 5,
      omittedEntryCount: 1,
    });
  });
});
