import { hasErrorCode } from '@/api/api-error';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useIsAdmin } from '@/context/account-context';

type StockRequest<Output> = (confirmNegativeStock: boolean) => Promise<Output>;

/**
 * Returns a function that sends a request which deducts stock. On `INSUFFICIENT_STOCK` it asks an
 * admin and repeats the request with the confirmation. Without one it rethrows the error.
 */
export function useNegativeStockGuard(): <Output>(
  sendRequest: StockRequest<Output>,
) => Promise<Output> {
  const isAdmin = useIsAdmin();
  const requestConfirmation = useConfirmDialog();
  return (sendRequest) =>
    sendRequest(false).catch(async (error: unknown) => {
      const isConfirmed =
        isAdmin &&
        hasErrorCode(error, 'INSUFFICIENT_STOCK') &&
        (await requestConfirmation({
          title: 'Take stock below zero?',
          message:
            'There isn’t enough on record. The count stays negative until you add a delivery or recount it.',
          confirmLabel: 'Go below zero',
        }));
      if (!isConfirmed) {
        throw error;
      }
      return sendRequest(true);
    });
}
