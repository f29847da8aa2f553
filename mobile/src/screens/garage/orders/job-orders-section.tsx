import type { ReactElement } from 'react';
import { useJobPartOrders } from '@/api/part-orders';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useOrderRows } from './use-order-rows';

/** Renders nothing until loaded. Offline, each line still shows the status of its order. */
export function JobOrdersSection({ jobId }: { jobId: string }): ReactElement | null {
  const { data: orders = [] } = useJobPartOrders(jobId);
  const { renderOrderRow, orderSheets } = useOrderRows({ isOnJobCard: true });
  if (orders.length === 0) {
    return null;
  }
  return (
    <Section title="Part orders">
      <ListCard>{orders.map(renderOrderRow)}</ListCard>
      {orderSheets}
    </Section>
  );
}
