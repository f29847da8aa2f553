import { expect, it } from 'vitest';
import { createQuoteState } from './quote-rules.js';

// The last minute of 1 March in Toronto.
const NOW = new Date('2027-03-02T04:59Z');
const APPROVED_LINES = [
  { kind: 'labour', status: 'approved', groupId: 'group', qty: 1, ratePct: null },
];
const EXPIRED = { expiryDate: '2027-02-28' };

it.each([
  ['lost', { lostReason: 'No reply', booking: { status: 'confirmed' } }, {}],
  ['requested', { booking: { status: 'requested' } }, { lineAmounts: APPROVED_LINES }],
  ['booked', { booking: { status: 'confirmed' } }, { lineAmounts: APPROVED_LINES }],
  ['accepted', EXPIRED, { lineAmounts: APPROVED_LINES, estimateStatus: 'declined' }],
  ['declined', EXPIRED, { estimateStatus: 'declined' }],
  ['expired', EXPIRED, { estimateStatus: 'sent' }],
  ['sent', {}, { estimateStatus: 'sent' }],
  ['draft', {}, {}],
])('prefers the status %s to the later ones', (expected, quoteOverrides, sourceOverrides) => {
  const quote = { expiryDate: '2027-03-01', lostReason: null, booking: null, ...quoteOverrides };
  const source = { timeZone: 'America/Toronto', lineAmounts: [], ...sourceOverrides };

  expect(createQuoteState(quote, source, NOW).status).toBe(expected);
});
