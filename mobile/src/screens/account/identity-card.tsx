import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { User } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, getTint, maxFontScales, radii } from '@/constants/theme';
import { formatPhone } from '@/lib/phone';
import { getInitials } from '@/lib/text';

const AVATAR_SIZE = 72;

export function IdentityCard({ user }: { user: User }): ReactElement {
  return (
    <Card>
      <Column align="center" justify="center" aria-hidden style={styles.avatar}>
        <Text variant="title" color={colors.accent} maxFontSizeMultiplier={maxFontScales.tile}>
          {getInitials(user.name)}
        </Text>
      </Column>
      <Column gap="xs">
        <Text variant="headline" isCentered>
          {user.name}
        </Text>
        <Text color={colors.textMuted} isCentered>
          {user.email}
        </Text>
        <Row gap="sm" justify="center" isWrapping>
          <Text color={colors.textMuted}>{formatPhone(user.phone)}</Text>
          {user.isPhoneConfirmed && <Badge label="Confirmed" icon="check" color={colors.success} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignSelf: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
});
