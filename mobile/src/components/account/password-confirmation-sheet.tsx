import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { PasswordConfirmation } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { SubmitButton } from '@/components/form/submit-button';
import { PasswordField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { showSuccessToast } from '@/lib/toasts';
import { currentPasswordSchema } from './password-schemas';

const confirmationSchema = yup.object({ password: currentPasswordSchema });

interface PasswordConfirmationSheetProps extends Pick<
  BottomSheetProps,
  'title' | 'onClose' | 'children'
> {
  submitLabel: string;
  successMessage: string;
  onConfirm: ApiMutation<PasswordConfirmation, void>;
}

/** Requires the password before an irreversible action whose success unmounts the sheet. */
export function PasswordConfirmationSheet({
  submitLabel,
  successMessage,
  onConfirm,
  children,
  ...sheetProps
}: PasswordConfirmationSheetProps): ReactElement {
  const form = useAppForm({
    schema: confirmationSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await onConfirm(values);
      showSuccessToast(successMessage);
    },
  });
  return (
    <BottomSheet
      {...sheetProps}
      subtitle="This can’t be undone"
      footer={<SubmitButton form={form} submitLabel={submitLabel} submitVariant="danger" />}
    >
      {children}
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        autoComplete="current-password"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
    </BottomSheet>
  );
}
