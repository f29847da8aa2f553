import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SolidIconName } from '@/constants/icon-names';
import { colors, getTint, radii, spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import { SolidIcon } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface StateMessageProps {
  icon?: SolidIconName;
  /** An illustration, in place of `icon`. */
  drawing?: ReactNode;
  color?: string;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Renders an empty, error or not-found state, with an optional `action` button. */
export function StateMessage({
  icon,
  drawing,
  color = colors.accent,
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {Boolean(drawing) && <View style={styles.drawing}>{drawing}</View>}
      {!drawing && icon && (
        <View style={[styles.circle, { backgroundColor: getTint(color) }]}>
          <SolidIcon name={icon} size={28} color={color} />
        </View>
      )}
      <Column gap="xs" style={styles.text}>
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textMuted} isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  circle: {
    width: 76,
    height: 76,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { width: '100%', maxWidth: 320, alignItems: 'center' },
  text: { maxWidth: 320 },
});
