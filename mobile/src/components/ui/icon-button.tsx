import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { type Action, useAsyncAction } from '@/hooks/use-async-action';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  /** An icon's name, or other content such as initials. */
  icon: IconName | ReactElement;
  label: string;
  onPress: Action;
  /** `round` is for a header, `square` for an action bar. */
  shape?: 'round' | 'square';
  unreadCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  shape = 'round',
  unreadCount = 0,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { runAction, isPending } = useAsyncAction(onPress);
  const content = typeof icon === 'string' ? <Icon name={icon} /> : icon;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-busy={isPending}
      isRepeatable={isRepeatable}
      onPress={runAction}
      style={[styles.button, styles[shape]]}
    >
      {isPending ? <ActivityIndicator color={colors.text} aria-hidden /> : content}
      {unreadCount > 0 && (
        <View style={styles.counter}>
          <Text variant="badge" color={colors.textOnAccent} maxFontSizeMultiplier={1}>
            {unreadCount > 99 ? '99+' : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceElevated,
  },
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.round },
  square: {
    width: sizes.control + spacing.xs,
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  counter: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
