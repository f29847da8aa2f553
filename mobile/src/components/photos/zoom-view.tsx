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
import { durations } from '@/constants/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
/** The fraction of a drag that the only page follows. */
const OVERSCROLL_RATIO = 0.3;

interface ZoomViewProps {
  children: ReactNode;
  /** The pages that a swipe reveals. Without them, a swipe returns to `children`. */
  adjacentPages?: { previous: ReactNode; next: ReactNode };
  /** Receives 1 for a swipe to the left and -1 for one to the right, while not zoomed in. */
  onSwipe: (indexOffset: number) => void;
}

/** Pinch or double tap to zoom, and drag to pan or to change the page. */
export function ZoomView({ children, adjacentPages, onSwipe }: ZoomViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1, as a fraction of the overflow, so the content stays in view at every scale.
  const offset = useSharedValue({ x: 0, y: 0 });
  const swipeX = useSharedValue(0);
  const pageWidth = useSharedValue(width);
  const canSwipe = adjacentPages !== undefined;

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
      } else {
        swipeX.set(swipeX.get() + changeX * (canSwipe ? 1 : OVERSCROLL_RATIO));
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe =
        isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      const direction = canSwipe && isSwipe ? Math.sign(translationX) : 0;
      swipeX.set(
        withTiming(direction * pageWidth.get(), { duration: durations.short }, (isFinished) => {
          if (isFinished && direction !== 0) {
            scheduleOnRN(onSwipe, -direction);
          }
        }),
      );
    });
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeX.get() }] }));
  const zoomStyle = useAnimatedStyle(() => {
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
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => pageWidth.set(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, swipeStyle]}>
          <View aria-hidden style={[styles.adjacentPage, styles.previousPage]}>
            {adjacentPages?.previous}
          </View>
          <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
          <View aria-hidden style={[styles.adjacentPage, styles.nextPage]}>
            {adjacentPages?.next}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  adjacentPage: { position: 'absolute', width: '100%', height: '100%' },
  previousPage: { right: '100%' },
  nextPage: { left: '100%' },
});
