import type { Job, LineItem } from '@/api/schema.generated';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatStockLevel } from './estimate-messages';
import { isUnanswered } from './work-groups';

/** True for an approved discount whose removal has no answer. */
export function isPendingRemoval({ kind, unitPrice, previousValues }: LineItem): boolean {
  return kind === 'discount' && unitPrice === 0 && previousValues !== null;
}

export function formatStaffLineDetail(line: LineItem, currency: string): string {
  const { status, stockQty, isUsed, isCapped, unitPrice } = line;
  return joinDetails(
    isCapped && `${formatMoney(Math.abs(unitPrice), currency)} off, capped at the work’s price`,
    status === 'declined' && 'declined',
    stockQty !== null && (isUsed ? 'used' : formatStockLevel(stockQty)),
  );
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
  const previousAmount = formatMoney(previousValues.total, job.currency);
  if (isPendingRemoval(line)) {
    return `Was ${previousAmount}, removal awaits approval`;
  }
  return joinDetails(
    `Was ${previousAmount}, now ${formatMoney(line.total, job.currency)}`,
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
  if (line.status === 'sent' || (line.kind === 'discount' && job.estimateStatus === 'sent')) {
    return 'The customer sees a correction at once. A higher total takes their estimate back until you send it again.';
  }
  if (line.kind === 'discount') {
    return job.canCreateInvoice ? 'Reducing an approved discount needs a new approval.' : null;
  }
  return line.status === 'approved'
    ? 'A correction keeps the approval. Only a higher amount needs a new one.'
    : null;
}
