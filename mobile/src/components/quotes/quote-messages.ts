import type { CustomerQuoteState, Job, QuoteStatus } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { formatShortDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

interface QuoteAppearance {
  /** The text that staff read. */
  label: string;
  /** The text that the customer reads. */
  headline: string;
  icon: SolidIconName;
  color: string;
}

export const QUOTE_APPEARANCE: Record<QuoteStatus, QuoteAppearance> = {
  draft: {
    label: 'Draft',
    headline: 'Your quote is being prepared',
    icon: 'pen',
    color: colors.textMuted,
  },
  sent: {
    label: 'Awaiting answer',
    headline: 'Your quote is ready',
    icon: 'file-invoice',
    color: colors.warning,
  },
  declined: {
    label: 'Declined',
    headline: 'You declined this quote',
    icon: 'xmark',
    color: colors.danger,
  },
  expired: {
    label: 'Expired',
    headline: 'This quote has expired',
    icon: 'hourglass-end',
    color: colors.danger,
  },
  accepted: { label: 'Accepted', headline: 'Quote accepted', icon: 'check', color: colors.cyan },
  requested: {
    label: 'Time requested',
    headline: 'Time requested',
    icon: 'calendar-plus',
    color: colors.warning,
  },
  booked: {
    label: 'Booked',
    headline: 'You’re booked in',
    icon: 'calendar-check',
    color: colors.success,
  },
  lost: { label: 'Lost', headline: 'This quote is closed', icon: 'ban', color: colors.textMuted },
};

export function getRecordNoun({ quote }: Job): string {
  return quote ? 'quote' : 'job';
}

export function getEstimateNoun({ quote }: Job): string {
  return quote ? 'quote' : 'estimate';
}

export function formatQuoteExpiry({ isExpired, expiryDate }: CustomerQuoteState): string {
  return `${isExpired ? 'Was valid' : 'Valid'} until ${formatShortDate(expiryDate)}`;
}

/** Returns null when `labourHours` is 0. */
export function formatQuoteDuration({ labourHours }: CustomerQuoteState): string | null {
  return labourHours > 0 ? `About ${formatCount(labourHours, 'hour')}` : null;
}

/** Describes the customer's next step. */
export function formatQuoteInstruction(quote: CustomerQuoteState): string {
  const instructionByStatus: Record<QuoteStatus, string> = {
    draft: 'We’ll let you know when it’s ready.',
    sent: `Accept by ${formatShortDate(quote.expiryDate)}, then pick a time.`,
    declined: 'Changed your mind? Ask for a new one.',
    expired: `${formatQuoteExpiry(quote)}. Ask the garage to renew it.`,
    accepted: 'Next, choose when to bring your vehicle in.',
    requested: 'We’ll tell you when it’s confirmed.',
    booked: 'You can follow the repair here once you drop off your vehicle.',
    lost: 'Still need the work? Get in touch with the garage.',
  };
  return instructionByStatus[quote.status];
}
