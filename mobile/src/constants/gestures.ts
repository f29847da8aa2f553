/** A second tap within this interval is treated as part of the first. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
