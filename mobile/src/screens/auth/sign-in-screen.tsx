import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import * as yup from 'yup';
import { useSignIn } from '@/api/auth';
import { currentPasswordSchema } from '@/components/account/password-schemas';
import { SubmitButton } from '@/components/form/submit-button';
import { PasswordField, TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { colors, sizes, spacing } from '@/constants/theme';
import { emailSchema } from '@/lib/field-schemas';
import { KeyboardAwareScrollView } from '@/platform/keyboard-controller';
import { AuthFooter } from './auth-footer';
import { SignOutNotice } from './sign-out-notice';

const signInSchema = yup.object({
  email: emailSchema.required('Enter your email'),
  password: currentPasswordSchema,
});

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isRoot = useNavigationState((state) => state.routes[0]?.name === 'SignIn');
  const signIn = useSignIn();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });
  return (
    <Screen header={isRoot ? <SafeAreaView edges={['top']} /> : <ScreenHeader title="Sign in" />}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm" align="center">
          <BrandMark size={88} />
          <Text variant="display" role="heading">
            Baylight
          </Text>
          <Text color={colors.textMuted} isCentered>
            Every repair, in plain sight.
          </Text>
        </Column>
        <Card style={styles.card}>
          <SignOutNotice />
          <TextField
            control={form.control}
            name="email"
            label="Email"
            kind="email"
            autoComplete="email"
          />
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={form.submitForm}
          />
          <Column gap="sm">
            <SubmitButton form={form} submitLabel="Sign in" />
            <Button
              label="Forgot password?"
              variant="link"
              isCompact
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          </Column>
        </Card>
        <AuthFooter
          question="New to Baylight?"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      </KeyboardAwareScrollView>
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
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.xl,
  },
  card: { gap: spacing.lg },
});
