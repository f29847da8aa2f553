import type { ReactElement } from 'react';
import { useOrderCounts } from '@/api/part-orders';
import { Segments } from '@/components/ui/segments';
import { useSelectedLocation } from '@/hooks/use-selected-location';

export type InventorySegment = 'stock' | 'to_order' | 'on_order' | 'returns';

export function InventorySegments(props: {
  value: InventorySegment;
  onChange: (segment: InventorySegment) => void;
}): ReactElement {
  const { data: counts } = useOrderCounts(useSelectedLocation()?.id);
  return (
    <Segments<InventorySegment>
      options={[
        { value: 'stock', label: 'Stock' },
        { value: 'to_order', label: 'To order', count: counts?.suggestionCount },
        { value: 'on_order', label: 'On order', count: counts?.orderedCount },
        { value: 'returns', label: 'Returns', count: counts?.returnCount },
      ]}
      {...props}
    />
  );
}
