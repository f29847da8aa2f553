import type { ReactElement } from 'react';
import { usePartOrders } from '@/api/part-orders';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useOrderRows } from './use-order-rows';

/** The part's open orders. Renders nothing without one. */
export function PartOrdersSection({ partId }: { partId: string }): ReactElement {
  const { data: orders = [] } = usePartOrders({ status: 'ordered', partId });
  const { renderOrderRow, orderSheets } = useOrderRows({ isOnJobCard: false });
  return (
    <>
      {orders.length > 0 && (
        <Section title="On order">
          <ListCard>{orders.map(renderOrderRow)}</ListCard>
        </Section>
      )}
      {orderSheets}
    </>
  );
}
