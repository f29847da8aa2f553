import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useChangePassword } from '@/api/auth';
import { NewPasswordField } from '@/components/account/new-password-field';
import { currentPasswordSchema, newPasswordSchema } from '@/components/account/password-schemas';
import { FormScreen } from '@/components/form/form-screen';
import { PasswordField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Banner } from '@/components/ui/banner';
import { colors } from '@/constants/theme';
import { showSuccessToast } from '@/lib/toasts';

const changeSchema = yup.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const form = useAppForm({
    schema: changeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
    onSuccess() {
      showSuccessToast('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        hint="Forgotten it? Sign out, then choose “Forgot password?”"
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        icon="shield"
        color={colors.blue}
        message="You stay signed in here. Your other devices are signed out."
      />
    </FormScreen>
  );
}
