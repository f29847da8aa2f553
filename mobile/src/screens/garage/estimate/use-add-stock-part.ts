import { useCreateLineItem } from '@/api/line-items';
import type { LineItem, Part } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';

/** Adds one unit of a part at its selling price. */
export function useAddStockPart(
  jobId: string,
  options: { groupId?: string; isUsed: boolean },
): ApiMutation<Part, LineItem> {
  const createLineItem = useStockConfirmation(useCreateLineItem(jobId));
  return ({ id, name, price }) =>
    createLineItem({
      kind: 'part',
      partId: id,
      description: name,
      qty: 1,
      unitPrice: price,
      ...options,
    });
}
