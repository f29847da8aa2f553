import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, spacing } from '@/constants/theme';
import { KeyboardAvoidingView } from '@/platform/keyboard-controller';
import { focusOverlayHeader } from '@/platform/screen-reader';
import { useDoubleTapGuard } from './double-tap-guard';
import { OverlayHeaderContext } from './overlay-header';
import { useOverlayState } from './overlay-stack';

export interface OverlayProps {
  label: string;
  /** Content at `flex-end` slides in and out. Content at `center` fades out. */
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and content of an `Overlay`. It animates out once `overlayId` leaves the stack. */
export function OverlayLayer({
  overlayId,
  label,
  position,
  onClose,
  children,
}: OverlayProps & { overlayId: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isOpen, isTop } = useOverlayState(overlayId);
  const handleBackdropPress = useDoubleTapGuard(onClose);
  const progress = useSharedValue(0);
  const isSliding = position === 'flex-end';
  // A sheet's content mounts in an interruptible render, and the animation starts after it.
  const isContentMounted = useDeferredValue(true, !isSliding);
  const isVisible = isOpen && isContentMounted;
  const headerRef = useRef<View>(null);

  // Under Reduce Motion, `withTiming` sets the final value at once.
  useEffect(() => {
    const easing = isVisible ? Easing.out(Easing.cubic) : Easing.in(Easing.quad);
    progress.set(withTiming(isVisible ? 1 : 0, { duration: durations.short, easing }));
  }, [isVisible, progress]);

  // A screen reader cannot focus an off-screen view, so the focus follows the animation.
  useEffect(() => {
    if (!isVisible || !isTop) {
      return undefined;
    }
    const timer = setTimeout(
      () => headerRef.current && focusOverlayHeader(headerRef.current),
      durations.medium,
    );
    return () => clearTimeout(timer);
  }, [isVisible, isTop]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: isSliding || isOpen ? 1 : progress.get(),
    transform: [{ translateY: isSliding ? (1 - progress.get()) * height : 0 }],
  }));

  // react-native-web forwards `inert`, which blocks keyboard and pointer input during the exit.
  const webProps = { inert: !isOpen };

  return (
    <View
      {...webProps}
      role="dialog"
      aria-modal={isTop}
      aria-hidden={!isOpen}
      aria-label={label}
      importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closingLayer]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.viewport}
      >
        <Animated.View
          style={[
            styles.viewport,
            { justifyContent: position, paddingTop: insets.top + spacing.xl },
            contentStyle,
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <OverlayHeaderContext value={headerRef}>
            {isContentMounted && children}
          </OverlayHeaderContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closingLayer: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  viewport: { flex: 1 },
});
