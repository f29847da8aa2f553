import { findCurrentJob, isLateArrival, listAttentionItems } from './today-rules';

const NOW = new Date('2027-03-01T12:00:00Z');

function buildJob(overrides) {
  return {
    isOpen: true,
    stage: 'in_progress',
    stageChangedAt: '2027-03-01T09:00:00Z',
    promisedAt: null,
    mechanicId: 'mechanic',
    invoice: null,
    total: 0,
    unreadMessageCount: { staff: 0 },
    ...overrides,
  };
}

describe('listAttentionItems', () => {
  it.each([
    [
      'lists a job under one reason',
      { estimateStatus: 'sent', unreadMessageCount: { staff: 1 } },
      ['unread'],
    ],
    ['lists a ready job without an invoice', { stage: 'ready', total: 50 }, ['uninvoiced']],
    ['omits a ready job that is paid', { stage: 'ready', total: 50, invoice: { balance: 0 } }, []],
    [
      'omits a ready job that is invoiced on account',
      { stage: 'ready', total: 50, invoice: { balance: 50, isOnAccount: true } },
      [],
    ],
    [
      'omits a ready job past its promised time',
      { stage: 'ready', promisedAt: '2027-03-01T10:00:00Z' },
      [],
    ],
  ])('%s', (_name, overrides, expectedReasons) => {
    const items = listAttentionItems([buildJob(overrides)], NOW, 2, true);

    expect(items.map((item) => item.reason)).toEqual(expectedReasons);
  });

  it('omits an unassigned job in a garage with one staff member', () => {
    expect(listAttentionItems([buildJob({ mechanicId: null })], NOW, 1, true)).toEqual([]);
  });
});

it.each([
  ['confirmed', '11:50', true],
  ['confirmed', '11:51', false],
  ['checked_in', '11:00', false],
])('isLateArrival of a %s booking at %s is %s at noon', (status, time, expected) => {
  expect(isLateArrival({ status, start: `2027-03-01T${time}:00Z`, timeZone: 'UTC' }, NOW)).toBe(
    expected,
  );
});

describe('findCurrentJob', () => {
  it('selects the job that moved last', () => {
    const laterJob = buildJob({ stageChangedAt: '2027-03-01T11:00:00Z' });

    expect(findCurrentJob([buildJob(), laterJob])).toBe(laterJob);
  });

  it('skips a job that waits for parts', () => {
    expect(findCurrentJob([buildJob({ isWaitingForParts: true })])).toBeUndefined();
  });
});
