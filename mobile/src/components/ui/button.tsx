import { type ReactElement, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';
import { type Action, useAsyncAction } from '@/hooks/use-async-action';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { ConfirmDialogOpenContext } from './overlay-stack';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { color: colors.textOnAccent, backgroundColor: colors.accent },
  secondary: { color: colors.text, backgroundColor: colors.surfaceElevated, borderWidth: 1 },
  tinted: { color: colors.accent, backgroundColor: getTint(colors.accent) },
  danger: { color: colors.danger, backgroundColor: getTint(colors.danger) },
  link: { color: colors.accent },
};

const DISABLED_VARIANT = { ...VARIANTS.secondary, color: colors.textMuted };

export interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers, where several buttons share it. */
  accessibilityLabel?: string;
  /** For a button inside a row or a banner. */
  isCompact?: boolean;
  /** Takes the free space of a `Row` or an `ActionBar`. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Shows the spinner for work that `onPress` did not start. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  ...props
}: ButtonProps): ReactElement {
  const { runAction, isPending } = useAsyncAction(props.onPress);
  const { color, ...backgroundStyle } = props.isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const isLink = variant === 'link';
  const isBusy = isPending || props.isBusy;
  // An action that awaits its confirmation is pending, but has sent no request.
  const hasSpinner = isBusy && !use(ConfirmDialogOpenContext);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={runAction}
      style={[
        styles.button,
        props.isCompact && styles.compact,
        props.isFlexible && styles.flexible,
        isLink && styles.link,
      ]}
    >
      {!isLink && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.background,
            props.isCompact && styles.compactBackground,
            backgroundStyle,
          ]}
        />
      )}
      <Row gap="sm" justify="center" style={hasSpinner && styles.hidden}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={props.isCompact ? 'control' : 'button'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </Row>
      {hasSpinner && (
        <ActivityIndicator color={color} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    // Overrides the disabled opacity of `Touchable`.
    opacity: 1,
  },
  background: { borderRadius: radii.control, borderColor: colors.border },
  // The visible height is 36 points, inside the full touch target.
  compactBackground: { top: spacing.xs, bottom: spacing.xs },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.xs },
  // The margin cancels the padding, so that the label aligns with the content around it.
  link: { paddingHorizontal: spacing.md, marginHorizontal: -spacing.md },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
