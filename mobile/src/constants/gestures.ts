/** A tap within both limits of the previous one is the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points along each axis. Less than the 44 between the centres of adjacent controls. */
export const DOUBLE_TAP_DISTANCE = 32;
