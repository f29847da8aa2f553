import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useConfirmPhone, useRequestPhoneCode } from '@/api/profile';
import { CodeField, codeSchema } from '@/components/account/code-field';
import { FormScreen } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentUser } from '@/context/account-context';
import { formatPhone } from '@/lib/phone';
import { showSuccessToast } from '@/lib/toasts';

const confirmationSchema = yup.object({ code: codeSchema });

export function ConfirmPhoneScreen(): ReactElement {
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const requestPhoneCode = useRequestPhoneCode();
  const confirmPhone = useConfirmPhone();
  const form = useAppForm({
    schema: confirmationSchema,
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
    <FormScreen
      title="Confirm your phone"
      subtitle={formatPhone(phone)}
      form={form}
      submitLabel="Confirm"
    >
      <StateMessage
        icon="comment-sms"
        title="Check your texts"
        message="We’ve sent you a six-digit code. It works for 10 minutes."
      />
      <CodeField onComplete={form.submitForm} />
      <Column gap="none" align="center">
        <Button label="Send a new code" variant="link" isCompact onPress={resendCode} />
        <Button
          label="Change number"
          variant="link"
          isCompact
          onPress={() => navigation.dispatch(StackActions.replace('EditProfile'))}
        />
      </Column>
    </FormScreen>
  );
}
