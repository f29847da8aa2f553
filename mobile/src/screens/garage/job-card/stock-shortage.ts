import { ApiError } from '@/api/api-error';
import type { Job, StageMoveInput } from '@/api/schema.generated';

/** Reads the cached `job`, so that a shortage is reported before the move is queued. */
export function rejectStockShortage(job: Job, input: StageMoveInput): void {
  if (input.shouldUseRemainingParts && !input.confirmNegativeStock && job.hasStockShortage) {
    throw new ApiError('INSUFFICIENT_STOCK', 409);
  }
}
