import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { colors } from '@/constants/theme';
import type { FormSubmission } from './use-app-form';

export interface SubmitButtonProps {
  form: FormSubmission;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
}

/** The form's primary button, below the error of its last attempt. */
export function SubmitButton({
  form,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.errorMessage !== null && (
        <Banner icon="alert-circle" color={colors.danger} message={form.errorMessage} isAnnounced />
      )}
      <Button
        label={form.canRetry ? 'Retry' : submitLabel}
        variant={submitVariant}
        isDisabled={isSubmitDisabled}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
