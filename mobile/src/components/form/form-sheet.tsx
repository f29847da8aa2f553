import type { ReactElement } from 'react';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { InputOrderProvider } from './input-order';
import { SubmitButton, type SubmitButtonProps } from './submit-button';
import { useDiscardGuard } from './use-discard-guard';

/** A short form in a bottom sheet. */
export function FormSheet(
  props: Omit<BottomSheetProps, 'footer'> & SubmitButtonProps,
): ReactElement {
  const closeWithGuard = useDiscardGuard(props.form.hasUnsavedChanges);
  return (
    <BottomSheet
      {...props}
      onClose={() => closeWithGuard(props.onClose)}
      footer={<SubmitButton {...props} />}
    >
      <InputOrderProvider>{props.children}</InputOrderProvider>
    </BottomSheet>
  );
}
