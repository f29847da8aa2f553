import Animated from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style can hold a CSS animation or transition, with times in milliseconds. */
export const AnimatedView = Animated.View;
