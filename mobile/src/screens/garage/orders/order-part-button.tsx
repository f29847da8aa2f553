import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { NewOrderSheet, type OrderDraft } from './new-order-sheet';

interface OrderPartButtonProps {
  locationId: string;
  item: OrderDraft['items'][number];
}

export function OrderPartButton({ locationId, item }: OrderPartButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Order from a supplier"
        icon="truck"
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewOrderSheet
          draft={{ locationId, items: [item] }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
