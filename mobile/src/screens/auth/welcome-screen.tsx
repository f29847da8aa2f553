import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { BayScene } from '@/components/vehicles/bay-scene';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { AuthFooter } from './auth-footer';
import { useRoleOptions } from './use-role-options';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const roleOptions = useRoleOptions();
  return (
    <Screen header={<SafeAreaView edges={['top']} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="xl" justify="center" style={styles.introduction}>
          <Column gap="sm">
            <BayScene />
            <Text
              variant="display"
              role="heading"
              maxFontSizeMultiplier={maxFontScales.header}
              style={styles.headline}
            >
              {'Every repair,\nin plain sight.'}
            </Text>
            <Text color={colors.textMuted}>Welcome to Baylight.</Text>
          </Column>
          <Column gap="sm">
            {roleOptions.map(({ role, icon, color, title, description }) => (
              <ListCard key={role}>
                <ListRow
                  title={title}
                  subtitle={description}
                  leading={<IconTile icon={icon} color={color} />}
                  onPress={() => navigation.navigate('SignUp', { role })}
                />
              </ListCard>
            ))}
          </Column>
        </Column>
        <AuthFooter
          question="Have an account?"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScrollView>
      <SafeAreaView edges={['bottom']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  introduction: { flexGrow: 1 },
  headline: { marginTop: spacing.sm, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
});
