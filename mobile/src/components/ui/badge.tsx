import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SolidIconName } from '@/constants/icon-names';
import { getTint, radii, spacing } from '@/constants/theme';
import { SolidIcon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Badge({
  label,
  color,
  icon,
}: {
  label: string;
  color: string;
  icon?: SolidIconName;
}): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon !== undefined && <SolidIcon name={icon} size={9} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
