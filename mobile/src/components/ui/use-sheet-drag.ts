import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/constants/theme';

const ACTIVATION_DISTANCE = 8;
/** A drag closes the sheet when its translation, extrapolated by its velocity, exceeds this. */
const CLOSE_DISTANCE = 120;
const EXTRAPOLATION_SECONDS = 0.15;

interface SheetDrag {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Calls `onClose` after a downward drag. A sheet that stays open returns to offset 0. */
export function useSheetDrag(onClose: () => void): SheetDrag {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isClosing =
        isCompleted && translationY + velocityY * EXTRAPOLATION_SECONDS > CLOSE_DISTANCE;
      if (isClosing) {
        scheduleOnRN(onClose);
      }
      // The delay lets the exit animation start from the release position.
      offset.set(
        withDelay(isClosing ? durations.short : 0, withTiming(0, { duration: durations.short })),
      );
    });
  return { gesture, dragStyle };
}
