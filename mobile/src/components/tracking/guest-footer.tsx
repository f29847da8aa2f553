import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/app-runtime';

/** The product footer of a public page. Renders nothing for a signed-in user. */
export function GuestFooter(): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  if (session) {
    return null;
  }
  return (
    <Column gap="xs" align="center" style={styles.footer}>
      <Row gap="xs">
        <BrandMark size={32} />
        <Text variant="section">Baylight</Text>
      </Row>
      <Text variant="caption" isCentered>
        Your repairs, service history and reminders in one place.
      </Text>
      <Button
        label="Create an account"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('SignUp')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.xl },
});
