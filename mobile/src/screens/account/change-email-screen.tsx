import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useConfirmEmail, useRequestEmailCode } from '@/api/profile';
import type { EmailCodeInput } from '@/api/schema.generated';
import { CodeField, codeSchema } from '@/components/account/code-field';
import { currentPasswordSchema } from '@/components/account/password-schemas';
import { FormScreen } from '@/components/form/form-screen';
import { PasswordField, TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { emailSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const confirmationSchema = yup.object({ code: codeSchema });

function createRequestSchema(currentEmail: string): yup.ObjectSchema<EmailCodeInput> {
  return yup.object({
    email: emailSchema
      .required('Enter your new email')
      .lowercase()
      .notOneOf([currentEmail], 'That’s already your email'),
    password: currentPasswordSchema,
  });
}

interface RequestStepProps {
  defaultValues: EmailCodeInput;
  onCodeSent: (request: EmailCodeInput) => void;
}

function RequestStep({ defaultValues, onCodeSent }: RequestStepProps): ReactElement {
  const { email } = useCurrentUser();
  const requestEmailCode = useRequestEmailCode();
  const form = useAppForm({
    schema: createRequestSchema(email),
    defaultValues,
    async onSubmit(values) {
      await requestEmailCode(values);
      return values;
    },
    onSuccess: onCodeSent,
  });
  return (
    <FormScreen title="Change email" subtitle={email} form={form} submitLabel="Email me a code">
      <TextField
        control={form.control}
        name="email"
        label="New email"
        kind="email"
        autoComplete="email"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        autoComplete="current-password"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        icon="shield"
        color={colors.blue}
        message="Nothing changes until you enter the code that we send to the new address. Your current address then gets a notice."
      />
    </FormScreen>
  );
}

interface ConfirmationStepProps {
  request: EmailCodeInput;
  onEditEmail: () => void;
}

function ConfirmationStep({ request, onEditEmail }: ConfirmationStepProps): ReactElement {
  const navigation = useNavigation();
  const requestEmailCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const form = useAppForm({
    schema: confirmationSchema,
    defaultValues: { code: '' },
    onSubmit: confirmEmail,
    onSuccess() {
      showSuccessToast('Email changed');
      navigation.goBack();
    },
  });

  async function resendCode(): Promise<void> {
    await requestEmailCode(request);
    showSuccessToast('Use the code in the newest email');
  }

  return (
    <FormScreen title="Change email" form={form} submitLabel="Confirm">
      <StateMessage
        icon="envelope-open-text"
        title="Check your email"
        message={`We’ve sent a six-digit code to ${request.email}. It works for 15 minutes.`}
      />
      <CodeField onComplete={form.submitForm} />
      <Column gap="none" align="center">
        <Button label="Send a new code" variant="link" isCompact onPress={resendCode} />
        <Button label="Use another email" variant="link" isCompact onPress={onEditEmail} />
      </Column>
    </FormScreen>
  );
}

/** Both steps share one route, so that the password for a resend is never a route parameter. */
export function ChangeEmailScreen(): ReactElement {
  const [request, setRequest] = useState<EmailCodeInput>({ email: '', password: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? (
    <ConfirmationStep request={request} onEditEmail={() => setIsCodeSent(false)} />
  ) : (
    <RequestStep
      defaultValues={request}
      onCodeSent={(sentRequest) => {
        setRequest(sentRequest);
        setIsCodeSent(true);
      }}
    />
  );
}
