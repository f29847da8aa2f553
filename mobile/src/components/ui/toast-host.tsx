import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

function renderToast(
  { text1, isVisible }: ToastConfigParams<unknown>,
  icon: IconName,
  color: string,
): ReactElement {
  return (
    <Row gap="sm" role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text style={styles.message}>{text1}</Text>
    </Row>
  );
}

/** Shows toasts over the header, clear of the keyboard and the action bar. Touches pass through. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={{
          success: (toast) => renderToast(toast, 'check-circle', colors.success),
          warning: (toast) => renderToast(toast, 'info', colors.blue),
          error: (toast) => renderToast(toast, 'alert-circle', colors.danger),
        }}
        topOffset={insets.top + spacing.sm}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    width: '94%',
    maxWidth: 420,
    minHeight: 58,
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
