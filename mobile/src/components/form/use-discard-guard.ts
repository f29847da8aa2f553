import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDialog } from '@/components/ui/overlay-host';

/**
 * Shows the unsaved-changes dialog before navigation removes the screen.
 * Returns a function that guards any other close action with the same dialog.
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
