import type { Estimate } from '@/api/schema.generated';
import { colors } from '@/constants/theme';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export const ESTIMATE_APPEARANCE: Record<
  Estimate['status'],
  { label: string; icon: string; color: string }
> = {
  sent: { label: 'Awaiting answer', icon: 'paper-plane', color: colors.warning },
  approved: { label: 'Approved', icon: 'check', color: colors.success },
  declined: { label: 'Declined', icon: 'xmark', color: colors.danger },
  superseded: { label: 'Changed since sending', icon: 'pen', color: colors.textMuted },
  withdrawn: { label: 'Withdrawn', icon: 'ban', color: colors.textMuted },
};

const PHRASE_BY_CHANNEL: Record<NonNullable<Estimate['responseChannel']>, string> = {
  app: 'in the app by',
  link: 'through the link by',
  phone: 'by phone, recorded by',
  in_person: 'in person, recorded by',
};

/** Uses no-break spaces, so that the number wraps together with its label. */
export function formatStockLevel(stockQty: number): string {
  return `${formatQuantity(stockQty)}\u00A0in\u00A0stock`;
}

export function formatEstimateTitle({ version, total }: Estimate, currency: string): string {
  return joinDetails(`Estimate ${version}`, formatMoney(total, currency));
}

/** The status, followed by how and by whom the answer was given. */
export function formatEstimateStatus(
  { status, responseChannel, respondedByName, partialApproval }: Estimate,
  currency: string,
): string {
  const label = partialApproval
    ? `Approved in part (${formatMoney(partialApproval.total, currency)})`
    : ESTIMATE_APPEARANCE[status].label;
  return responseChannel
    ? `${label} ${PHRASE_BY_CHANNEL[responseChannel]} ${respondedByName ?? 'the customer'}`
    : label;
}
