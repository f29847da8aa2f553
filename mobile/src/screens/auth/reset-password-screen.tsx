import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useRequestResetCode, useResetPassword } from '@/api/auth';
import { CodeField, codeSchema } from '@/components/account/code-field';
import { NewPasswordField } from '@/components/account/new-password-field';
import { newPasswordSchema } from '@/components/account/password-schemas';
import { FormScreen } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { showSuccessToast } from '@/lib/toasts';

const resetSchema = yup.object({ code: codeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const requestResetCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useAppForm({
    schema: resetSchema,
    defaultValues: { code: '', newPassword: '' },
    async onSubmit(values) {
      await resetPassword({ ...values, email });
      showSuccessToast('Password changed');
    },
  });

  async function resendCode(): Promise<void> {
    await requestResetCode({ email });
    showSuccessToast('Use the code in the newest email');
  }

  return (
    <FormScreen title="Reset password" form={form} submitLabel="Save and sign in">
      <StateMessage
        icon="envelope-open-text"
        title="Check your email"
        message={`If ${email} has an account, we’ve sent it a six-digit code. It works for 15 minutes.`}
      />
      <CodeField onComplete={() => form.setFocus('newPassword')} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Send a new code" variant="link" isCompact onPress={resendCode} />
    </FormScreen>
  );
}
