import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, spacing } from '@/constants/theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Clears an action bar or the tab bar. */
const BOTTOM_OFFSET = 88;

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const isSuccess = type === 'success';
  return (
    <Row gap="sm" role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon
        name={isSuccess ? 'check-circle' : 'alert-circle'}
        color={isSuccess ? colors.success : colors.danger}
      />
      <Text style={styles.message}>{text1}</Text>
    </Row>
  );
}

/** Lets touches through, so that a toast never blocks the control beneath it. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The toast's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={{ success: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.border,
  },
  message: { flexShrink: 1 },
});
