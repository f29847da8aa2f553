import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Calls `onClose` when the Escape key is pressed while the screen is focused. */
export function useCloseRequest(onClose: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      function handleKeyUp(event: KeyboardEvent): void {
        if (event.key === 'Escape') {
          onClose?.();
        }
      }

      // A `TextInput` of react-native-web stops the propagation of `keydown`.
      document.addEventListener('keyup', handleKeyUp);
      return () => document.removeEventListener('keyup', handleKeyUp);
    }, [onClose]),
  );
}
