import { Platform } from 'react-native';

/** Undefined on the web, where `on-drag` also blurs an input that the browser scrolls into view. */
export const KEYBOARD_DISMISS_MODE = Platform.select({ native: 'on-drag' as const });

/** A tap within both limits of the previous one is the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points along each axis. Less than the 44 between the centres of adjacent controls. */
export const DOUBLE_TAP_DISTANCE = 32;
