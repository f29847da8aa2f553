import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface BannerProps {
  message: string;
  icon: IconName;
  color: string;
  /** Screen readers speak `message`. For a banner that appears after an action or an update. */
  isAnnounced?: boolean;
}

export function Banner({ message, icon, color, isAnnounced }: BannerProps): ReactElement {
  useAnnouncement(isAnnounced ? message : null);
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
