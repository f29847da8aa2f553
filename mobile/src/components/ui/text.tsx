import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, maxFontScales, typography } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to the muted colour for a caption. */
  color?: string;
  isCentered?: boolean;
  /** Takes the free space of a `Row`. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? colors.textMuted : colors.text,
  isCentered,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      style={[
        styles.text,
        typography[variant],
        { color },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  flexible: { flex: 1 },
});
