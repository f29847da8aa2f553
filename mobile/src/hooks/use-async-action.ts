import { useRef, useState } from 'react';
import { getErrorMessage } from '@/api/error-messages';
import { showErrorToast } from '@/lib/toasts';

/** A press handler. If it returns a promise, the control stays busy until the promise settles. */
export type Action = () => unknown;

/** Ignores a second call while `action` is pending, and reports its failure in a toast. */
export function useAsyncAction(action: Action): { runAction: () => void; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  // `isPending` is stale until the next render, so a ref blocks a second call before it.
  const isPendingRef = useRef(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (result instanceof Promise) {
      setPending(true);
      void result
        .catch((error: unknown) => showErrorToast(getErrorMessage(error)))
        .finally(() => setPending(false));
    }
  }

  return { runAction, isPending };
}
