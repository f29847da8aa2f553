import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface Keyframe {
  opacity?: number;
  /** A translation needs a unit. */
  transform?: Record<string, string | number>[];
}

interface AnimatedStyle extends ViewStyle {
  animationName?: Record<string, Keyframe>;
  animationDuration?: number;
  animationDelay?: number;
  transitionDuration?: number;
}

export function useReducedMotion(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** react-native-web converts a `transform` array in a style, but not in a keyframe. */
function convertKeyframe({ transform, ...style }: Keyframe): ViewStyle {
  const functions = transform?.flatMap(Object.entries).map(([name, value]) => `${name}(${value})`);
  return functions ? { ...style, transform: functions.join(' ') } : style;
}

/** `animationKeyframes` works only through `StyleSheet.create`, which inserts equal rules once. */
function createKeyframeStyle(keyframes: Record<string, Keyframe>): ViewStyle {
  const animationKeyframes = Object.fromEntries(
    Object.entries(keyframes).map(([selector, keyframe]) => [selector, convertKeyframe(keyframe)]),
  );
  return StyleSheet.create({ animation: { animationKeyframes } as ViewStyle }).animation;
}

/** Runs the animation in the browser's CSS engine, without downloading Reanimated. */
export function AnimatedView({
  style,
  ...props
}: Omit<ViewProps, 'style'> & { style: StyleProp<AnimatedStyle> }): ReactElement {
  const {
    animationName,
    animationDuration = 0,
    animationDelay = 0,
    transitionDuration = 0,
    ...viewStyle
  } = StyleSheet.flatten(style);
  const timedStyle = {
    ...viewStyle,
    animationDuration: `${animationDuration}ms`,
    animationDelay: `${animationDelay}ms`,
    transitionDuration: `${transitionDuration}ms`,
  };
  return (
    <View {...props} style={[timedStyle, animationName && createKeyframeStyle(animationName)]} />
  );
}
