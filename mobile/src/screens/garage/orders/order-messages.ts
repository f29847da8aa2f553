import type { PartOrder, PartOrderStatus } from '@/api/schema.generated';
import { colors } from '@/constants/theme';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { formatMoney, formatQuantity } from '@/lib/money';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';

export const ORDER_STATUS_LABELS: Record<PartOrderStatus, string> = {
  ordered: 'Expected',
  received: 'Received',
  to_return: 'To return',
  credited: 'Credited',
  cancelled: localizeSpelling('Cancelled'),
};

export function formatOrderTitle({
  qty,
  description,
}: Pick<PartOrder, 'qty' | 'description'>): string {
  return `${formatQuantity(qty)} × ${description}`;
}

export function formatOrderPurpose({
  jobNumber,
  vehicleModel,
}: Pick<PartOrder, 'jobNumber' | 'vehicleModel'>): string {
  return jobNumber ? joinDetails(vehicleModel && `For ${vehicleModel}`, jobNumber) : 'For stock';
}

export function getOrderState(
  order: PartOrder,
  currency: string,
  now: Date,
): { label: string; color?: string } {
  const { status, expectedAt, timeZone, creditAmount } = order;
  if (status === 'ordered') {
    const time = formatDayAndTime(expectedAt, timeZone, now);
    return new Date(expectedAt) < now
      ? { label: `Was due ${time}`, color: colors.danger }
      : { label: `Due ${time}`, color: colors.warning };
  }
  if (status === 'to_return') {
    return { label: order.isCore ? 'Old core to return' : 'To return', color: colors.violet };
  }
  const words = [
    order.isCore && status === 'credited' ? 'Old core credited' : ORDER_STATUS_LABELS[status],
    creditAmount !== null && formatMoney(creditAmount, currency),
    formatDay(order.statusChangedAt, timeZone, now),
  ];
  return {
    label: words.filter(Boolean).join(' '),
    color: status === 'cancelled' ? undefined : colors.success,
  };
}

export function getOrderWarning({ status, isObsolete, emailStatus }: PartOrder): string | null {
  if (isObsolete && (status === 'ordered' || status === 'received')) {
    return 'The job no longer needs it';
  }
  return status === 'ordered' && emailStatus === 'failed' ? 'The email could not be sent' : null;
}
