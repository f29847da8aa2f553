import { ApiError } from '@/api/api-error';
import type { Job, StageMoveInput } from '@/api/schema.generated';

function hasStockShortage({ lineItems }: Job): boolean {
  const unusedLines = lineItems.filter((line) => line.approved && !line.isUsed);
  return unusedLines.some(({ partId, stockQty }) => {
    const requiredQty = unusedLines
      .filter((line) => line.partId === partId)
      .reduce((sum, line) => sum + line.qty, 0);
    // Quantities have 3 decimals. Rounding removes the floating-point error of their sum.
    return Number(requiredQty.toFixed(3)) > (stockQty ?? Infinity);
  });
}

/** Checks the cached stock, so that the delivery sheet can report a shortage before it closes. */
export function rejectStockShortage(job: Job, input: StageMoveInput): void {
  if (input.shouldUseRemainingParts && !input.confirmNegativeStock && hasStockShortage(job)) {
    throw new ApiError('INSUFFICIENT_STOCK', 409);
  }
}
