import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useConfirmPhone, useRequestPhoneCode } from '@/api/profile';
import { createCodeSchema } from '@/components/account/password-schemas';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/context/account-context';
import { formatPhone } from '@/lib/phone';
import { showSuccessToast } from '@/lib/toasts';

const codeSchema = yup.object({ code: createCodeSchema('text') });

export function ConfirmPhoneScreen(): ReactElement {
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const requestPhoneCode = useRequestPhoneCode();
  const confirmPhone = useConfirmPhone();
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: confirmPhone,
    onSuccess() {
      showSuccessToast('Phone confirmed');
      navigation.goBack();
    },
  });

  async function resendCode(): Promise<void> {
    await requestPhoneCode();
    showSuccessToast('A new code is on its way');
  }

  return (
    <FormScreen title="Confirm your phone" form={form} submitLabel="Confirm">
      <Text>We sent a six-digit code to {formatPhone(phone)}. It works for 10 minutes.</Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        kind="integer"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Send a new code" variant="link" isCompact onPress={resendCode} />
    </FormScreen>
  );
}
