import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  children: ReactNode;
  /** Receives 1 for a swipe to the left and -1 for one to the right, while not zoomed in. */
  onSwipe: (indexOffset: number) => void;
}

/** Pinch or double tap to zoom, and drag to pan. */
export function ZoomView({ children, onSwipe }: ZoomViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1, as a fraction of the overflow, so the content stays in view at every scale.
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      if (overflow > 0) {
        offset.set({
          x: clamp(offset.get().x + changeX / (width * overflow), -1, 1),
          y: clamp(offset.get().y + changeY / (height * overflow), -1, 1),
        });
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const animatedStyle = useAnimatedStyle(() => {
    const overflowPercent = (scale.get() - 1) * 50;
    return {
      transform: [
        { translateX: `${offset.get().x * overflowPercent}%` },
        { translateY: `${offset.get().y * overflowPercent}%` },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
