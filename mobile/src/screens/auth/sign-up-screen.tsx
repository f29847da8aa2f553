import type { StaticScreenProps } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useSignUp } from '@/api/auth';
import type { SignUpInput } from '@/api/schema.generated';
import { useServerSettings } from '@/api/server-settings';
import { NewPasswordField } from '@/components/account/new-password-field';
import { newPasswordSchema } from '@/components/account/password-schemas';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { createPhoneSchema, emailSchema, shortTextSchema } from '@/lib/field-schemas';
import { getDeviceCountryCode } from '@/lib/locale';
import { AuthFooter } from './auth-footer';
import { RoleField } from './role-field';

const signUpSchema = yup.object({
  role: yup.string<SignUpInput['role']>().required('Choose how you’ll use Baylight'),
  name: shortTextSchema.required('Enter your name'),
  phone: createPhoneSchema(getDeviceCountryCode()),
  email: emailSchema.required('Enter your email'),
  password: newPasswordSchema,
});

export function SignUpScreen({
  route,
}: StaticScreenProps<Pick<SignUpInput, 'role'> | undefined>): ReactElement {
  const signUp = useSignUp();
  const { privacyPolicyUrl } = useServerSettings();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { role: route.params?.role, name: '', phone: '', email: '', password: '' },
    onSubmit: signUp,
  });
  const { control } = form;
  return (
    <FormScreen title="Create an account" form={form} submitLabel="Sign up">
      <RoleField />
      <TextField control={control} name="name" label="Your name" kind="name" autoComplete="name" />
      <TextField
        control={control}
        name="phone"
        label="Mobile phone"
        kind="phone"
        autoComplete="tel"
        hint="Repair updates can reach you here by SMS."
      />
      <TextField control={control} name="email" label="Email" kind="email" autoComplete="email" />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      {privacyPolicyUrl && (
        <AuthFooter
          question="How are my details used?"
          label="Privacy policy"
          onPress={() => openURL(privacyPolicyUrl)}
        />
      )}
    </FormScreen>
  );
}
