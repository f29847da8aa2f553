/** The last retry starts after 5 minutes, half the lifetime of an SMS code. */
const RETRY_DELAYS_SECONDS = [30, 90, 180];

export const MAX_TASK_ATTEMPT_COUNT = RETRY_DELAYS_SECONDS.length + 1;

/** Returns undefined when no retry remains after `attemptCount` attempts. */
export function getRetryDelaySeconds(attemptCount: number): number | undefined {
  return RETRY_DELAYS_SECONDS[attemptCount - 1];
}
