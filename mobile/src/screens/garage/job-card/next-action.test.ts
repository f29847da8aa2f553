import { getNextAction } from './next-action';

const OPEN_JOB = {
  stage: 'in_progress',
  isOpen: true,
  estimateStatus: null,
  invoice: null,
  unapprovedWork: [],
};

it.each([
  [
    'sendEstimate',
    { canSendEstimate: true, estimateStatus: 'sent', unapprovedWork: [{ status: 'draft' }] },
  ],
  [
    'recordResponse',
    { canSendEstimate: true, estimateStatus: 'sent', unapprovedWork: [{ status: 'sent' }] },
  ],
  ['recordResponse', { stage: 'awaiting_approval', estimateStatus: 'sent' }],
  ['reviseEstimate', { stage: 'awaiting_approval', canReviseEstimate: true }],
  ['moveStage', { canReviseEstimate: true, canCreateInvoice: true }],
  ['createInvoice', { stage: 'ready', canCreateInvoice: true }],
  [
    'createInvoice',
    {
      stage: 'cancelled',
      isOpen: false,
      canSendEstimate: true,
      canCreateInvoice: true,
      unapprovedWork: [{ status: 'draft' }],
    },
  ],
  ['moveStage', { invoice: { balance: 44 } }],
  ['recordPayment', { stage: 'ready', invoice: { balance: 44 } }],
  ['moveStage', { stage: 'ready', invoice: { balance: 0 } }],
  ['moveStage', { stage: 'ready', invoice: { balance: 44, isOnAccount: true } }],
  ['recordPayment', { stage: 'delivered', isOpen: false, invoice: { balance: 44 } }],
  [null, { stage: 'delivered', isOpen: false, invoice: { balance: 0 } }],
])('returns %s for %j', (expected, overrides) => {
  expect(getNextAction({ ...OPEN_JOB, ...overrides }, true)).toBe(expected);
});

it('skips invoicing without the billing permission', () => {
  const job = { ...OPEN_JOB, stage: 'ready', canCreateInvoice: true };

  expect(getNextAction(job, false)).toBe('moveStage');
});
