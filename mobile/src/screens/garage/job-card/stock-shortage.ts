import { ApiError } from '@/api/api-error';
import type { Job, StageMoveInput } from '@/api/schema.generated';
import { formatQuantity } from '@/lib/money';

/** Reads the cached `job`, so that a shortage is reported before the move is queued. */
export function rejectStockShortage(job: Job, input: StageMoveInput): void {
  if (
    input.shouldUseRemainingParts &&
    !input.confirmNegativeStock &&
    job.stockShortages.length > 0
  ) {
    throw new ApiError('INSUFFICIENT_STOCK', 409);
  }
}

/** Returns one sentence for each entry of `stockShortages`. */
export function formatStockShortages({ stockShortages }: Job): string {
  return stockShortages
    .map(
      ({ description, requiredQty, stockQty }) =>
        `${description}: ${formatQuantity(requiredQty)} needed, ${formatQuantity(stockQty)} in stock.`,
    )
    .join(' ');
}
