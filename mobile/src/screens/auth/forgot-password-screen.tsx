import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useRequestResetCode } from '@/api/auth';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { StateMessage } from '@/components/ui/state-message';
import { emailSchema } from '@/lib/field-schemas';

const requestSchema = yup.object({ email: emailSchema.required('Enter your email') });

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const requestResetCode = useRequestResetCode();
  const form = useAppForm({
    schema: requestSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit(values) {
      await requestResetCode(values);
      return values;
    },
    onSuccess: (params) => navigation.navigate('ResetPassword', params),
  });
  return (
    <FormScreen
      title="Forgot password"
      form={{ ...form, hasUnsavedChanges: false }}
      submitLabel="Email me a code"
    >
      <StateMessage
        icon="key"
        title="Let’s get you back in"
        message="Enter the email of your account, and we’ll send a code to choose a new password."
      />
      <TextField
        control={form.control}
        name="email"
        label="Account email"
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
