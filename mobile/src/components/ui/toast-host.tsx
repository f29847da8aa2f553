import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { AnimatedCheckmark } from '@/components/gestures/gesture-views';
import { colors, shadows, sizes, spacing } from '@/constants/theme';
import type { ToastOptions } from '@/lib/toasts';
import { KeyboardStickyView } from '@/platform/keyboard-controller';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Clears an action bar, or a tab bar with a floating button. */
const BOTTOM_OFFSET = 136;

function renderToast(
  { text1, isVisible, props }: ToastConfigParams<ToastOptions>,
  icon: IconName,
  color: string,
): ReactElement {
  return (
    <Row gap="sm" role="status" aria-hidden={!isVisible} style={styles.toast}>
      {props.hasCheckmark ? (
        // A hidden toast stays mounted, so the key restarts the animation.
        <AnimatedCheckmark key={String(isVisible)} />
      ) : (
        <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="control" style={styles.message}>
        {text1}
      </Text>
    </Row>
  );
}

/** Shows toasts above the bottom controls and the keyboard. Touches pass through. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={StyleSheet.absoluteFill}>
        <Toast
          config={{
            success: (toast) => renderToast(toast, 'check-circle', colors.success),
            warning: (toast) => renderToast(toast, 'info', colors.blue),
            error: (toast) => renderToast(toast, 'alert-circle', colors.danger),
          }}
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
          // The library avoids the keyboard only on iOS.
          avoidKeyboard={false}
          swipeable={false}
        />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    maxWidth: 420,
    minHeight: sizes.touchTarget,
    pointerEvents: 'none',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: spacing.xl,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.border,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
