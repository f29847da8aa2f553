import { hasErrorCode } from '@/api/api-error';
import type { ApiMutation } from '@/api/use-api-mutation';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useIsAdmin } from '@/context/account-context';

const NEGATIVE_STOCK_DIALOG = {
  title: 'Take stock below zero?',
  message:
    'The inventory shows fewer than this job needs. The count stays negative until you restock or correct it.',
  confirmLabel: 'Use anyway',
};

/** Repeats `mutation` with `confirmNegativeStock` when stock is insufficient and an admin confirms. */
export function useStockConfirmation<Input extends { confirmNegativeStock?: boolean }, Output>(
  mutation: ApiMutation<Input, Output>,
): ApiMutation<Input, Output> {
  const isAdmin = useIsAdmin();
  const requestConfirmation = useConfirmDialog();
  return (input) =>
    mutation(input).catch(async (error: unknown) => {
      const canConfirm = isAdmin && hasErrorCode(error, 'INSUFFICIENT_STOCK');
      if (canConfirm && (await requestConfirmation(NEGATIVE_STOCK_DIALOG))) {
        return mutation({ ...input, confirmNegativeStock: true });
      }
      throw error;
    });
}
