import type { EstimateSummary, Job } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export const ESTIMATE_APPEARANCE: Record<
  EstimateSummary['status'],
  { label: string; icon: SolidIconName; color: string }
> = {
  sent: { label: 'Awaiting answer', icon: 'paper-plane', color: colors.warning },
  approved: { label: 'Approved', icon: 'check', color: colors.success },
  declined: { label: 'Declined', icon: 'xmark', color: colors.danger },
  superseded: { label: 'Sent, then replaced', icon: 'pen', color: colors.textMuted },
  withdrawn: { label: 'Withdrawn', icon: 'ban', color: colors.textMuted },
};

export const GROUP_STATUS_APPEARANCE = {
  draft: { label: 'Not sent', color: colors.warning },
  sent: { label: 'Sent', color: colors.blue },
  approved: { label: 'Approved', color: colors.success },
  declined: { label: 'Declined', color: colors.textMuted },
};

export const PHRASE_BY_CHANNEL: Record<NonNullable<EstimateSummary['responseChannel']>, string> = {
  app: 'in the app',
  link: 'through the link',
  phone: 'by phone',
  in_person: 'in person',
};

/** For a version whose `isNotified` is false. */
const UNSENT_LABEL_BY_STATUS: Partial<Record<EstimateSummary['status'], string>> = {
  sent: 'Updated on the customer’s page, not sent',
  superseded: 'Replaced, never sent',
  withdrawn: 'Withdrawn, never sent',
};

export const OPTIONAL_WORK_HINT = 'The customer can leave it out and approve the rest.';

/** Uses no-break spaces, so that the number wraps together with its label. */
export function formatStockLevel(stockQty: number): string {
  return `${formatQuantity(stockQty)}\u00A0in\u00A0stock`;
}

export function formatEstimateTitle(
  { version, total }: EstimateSummary,
  { quote, currency }: Job,
): string {
  return joinDetails(`${quote ? 'Version' : 'Estimate'} ${version}`, formatMoney(total, currency));
}

/** The status, followed by how and by whom the answer was given. */
export function formatEstimateStatus(
  { status, isNotified, responseChannel, respondedByName, partialApproval }: EstimateSummary,
  currency: string,
): string {
  const unsentLabel = isNotified ? undefined : UNSENT_LABEL_BY_STATUS[status];
  const label = partialApproval
    ? `Approved in part (${formatMoney(partialApproval.total, currency)})`
    : (unsentLabel ?? ESTIMATE_APPEARANCE[status].label);
  if (!responseChannel) {
    return label;
  }
  const isRecordedByStaff = responseChannel === 'phone' || responseChannel === 'in_person';
  const responseText = `${label} ${PHRASE_BY_CHANNEL[responseChannel]}`;
  return `${responseText}${isRecordedByStaff ? ', recorded' : ''} by ${respondedByName ?? 'the customer'}`;
}
