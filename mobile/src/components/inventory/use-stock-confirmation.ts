import { hasErrorCode } from '@/api/api-error';
import type { ApiMutation } from '@/api/use-api-mutation';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useIsAdmin } from '@/context/account-context';

/** Repeats `mutation` with `confirmNegativeStock` when stock is insufficient and an admin confirms. */
export function useStockConfirmation<Input extends { confirmNegativeStock?: boolean }, Output>(
  mutation: ApiMutation<Input, Output>,
  shortageText?: string,
): ApiMutation<Input, Output> {
  const isAdmin = useIsAdmin();
  const requestConfirmation = useConfirmDialog();
  return (input) =>
    mutation(input).catch(async (error: unknown) => {
      const isConfirmed =
        isAdmin &&
        hasErrorCode(error, 'INSUFFICIENT_STOCK') &&
        (await requestConfirmation({
          title: 'Take stock below zero?',
          message: `${shortageText || 'There isn’t enough on record.'} The count stays negative until you add a delivery or recount it.`,
          confirmLabel: 'Go below zero',
        }));
      if (!isConfirmed) {
        throw error;
      }
      return mutation({ ...input, confirmNegativeStock: true });
    });
}
