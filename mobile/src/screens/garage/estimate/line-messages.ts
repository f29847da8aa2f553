import type { Job, LineItem, LineValues } from '@/api/schema.generated';
import { formatLineRate } from '@/components/money/line-calculation';
import { isPendingRemoval } from '@/components/money/work-rules';
import { formatDayOrTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatStockLevel } from './estimate-messages';
import { isAutomaticFee, isUnanswered } from './work-groups';

export function formatStaffLineDetail(line: LineItem, currency: string): string {
  const { status, stockQty, isUsed, isCapped, unitPrice } = line;
  return joinDetails(
    isCapped && `${formatMoney(Math.abs(unitPrice), currency)} off, capped at the work’s price`,
    isAutomaticFee(line) && 'automatic',
    status === 'declined' && 'declined',
    stockQty !== null && (isUsed ? 'used' : formatStockLevel(stockQty)),
  );
}

/** Describes the open order of `line` that is expected last. */
export function formatLineOrder(job: Job, line: LineItem, now: Date): string | undefined {
  const order = job.partOrders.find(
    ({ lineItemId, status }) => lineItemId === line.id && status === 'ordered',
  );
  return order && `Ordered, due ${formatDayOrTime(order.expectedAt, job.timeZone, now)}`;
}

/** Describes an unanswered change to approved work. Returns null for any other line. */
export function formatLineChange(job: Job, line: LineItem): string | null {
  const { previousValues } = line;
  if (!previousValues) {
    const isAddition =
      isUnanswered(line) &&
      job.unapprovedWork.some(({ id, isIncrease }) => id === line.groupId && isIncrease);
    return isAddition ? 'Added after the approval' : null;
  }
  const formatPrice = (values: LineValues): string =>
    formatLineRate({ ...values, kind: line.kind }, job.currency) ??
    formatMoney(values.total, job.currency);
  if (isPendingRemoval(line)) {
    return `Was ${formatPrice(previousValues)}, removal awaits approval`;
  }
  return joinDetails(
    `Was ${formatPrice(previousValues)}, now ${formatPrice(line)}`,
    previousValues.taxable !== line.taxable && 'tax changed',
  );
}

/** Explains what saving `line` does to its approval. */
export function getEditNotice(job: Job, line: LineItem): string | null {
  if (line.status === 'declined') {
    return 'The customer declined this work. Save it to offer it again.';
  }
  if (isPendingRemoval(line)) {
    return 'This discount stands until the customer approves its removal. Save it to keep it.';
  }
  const isAdjustment = line.kind === 'discount' || isAutomaticFee(line);
  if (line.status === 'sent' || (isAdjustment && job.estimateStatus === 'sent')) {
    return 'The customer sees a correction at once. A higher total takes their estimate back until you send it again.';
  }
  if (line.kind === 'discount') {
    return job.canCreateInvoice ? 'Reducing an approved discount needs a new approval.' : null;
  }
  return line.status === 'approved'
    ? 'A correction keeps the approval. Only a higher amount needs a new one.'
    : null;
}
