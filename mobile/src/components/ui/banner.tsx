import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Banner({
  message,
  icon,
  color,
}: {
  message: string;
  icon: IconName;
  color: string;
}): ReactElement {
  return (
    <Row
      gap="sm"
      role="alert"
      accessible
      style={[styles.banner, { backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} isFlexible>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
});
