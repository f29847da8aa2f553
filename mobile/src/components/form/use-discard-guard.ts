import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDialog } from '@/components/ui/overlay-host';

/**
 * Asks before the screen is left with unsaved input.
 * Returns a function that applies the same question to another way of closing the form.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (closeForm: () => void) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();

  async function closeIfConfirmed(closeForm: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      closeForm();
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void closeIfConfirmed(() => navigation.dispatch(data.action));
  });

  return (closeForm) => {
    if (hasUnsavedChanges) {
      void closeIfConfirmed(closeForm);
    } else {
      closeForm();
    }
  };
}
