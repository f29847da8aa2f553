import { type ReactElement, useState } from 'react';
import { usePartOrders } from '@/api/part-orders';
import type { ButtonProps } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import type { StateMessageProps } from '@/components/ui/state-message';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { ORDER_STATUS_LABELS } from './order-messages';
import { useOrderRows } from './use-order-rows';

const EMPTY_STATES = {
  ordered: {
    icon: 'truck',
    title: 'Nothing on order',
    message: 'Parts that you order wait here until they arrive.',
  },
  received: {
    icon: 'box-open',
    title: 'Nothing received yet',
    message: 'Tap Receive on an order when its parts arrive.',
  },
  to_return: {
    icon: 'truck-arrow-right',
    title: 'Nothing to return',
    message: 'To send back a wrong part or an old core, tap it among the received parts.',
  },
  credited: {
    icon: 'receipt',
    title: 'No credits yet',
    message: 'Returns move here once the supplier has credited them.',
  },
} satisfies Record<string, StateMessageProps>;

type ListedStatus = keyof typeof EMPTY_STATES;

interface OrderListProps {
  openStatus: ListedStatus;
  closedStatus: ListedStatus;
  /** Selects `closedStatus` on mount. */
  isInitiallyClosed?: boolean;
  /** Offered while no order has `openStatus`. */
  emptyAction: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The orders with `openStatus`, and a filter for those with `closedStatus`. */
export function OrderList({
  openStatus,
  closedStatus,
  isInitiallyClosed,
  emptyAction,
}: OrderListProps): ReactElement {
  const [status, setStatus] = useState(isInitiallyClosed ? closedStatus : openStatus);
  const query = usePartOrders({ status, locationId: useSelectedLocation()?.id });
  const { renderOrderRow, orderSheets } = useOrderRows({ isOnJobCard: false });
  const options = [openStatus, closedStatus].map((value) => ({
    value,
    label: ORDER_STATUS_LABELS[value],
  }));
  return (
    <>
      <PagedList
        query={query}
        isDivided
        toolbar={
          <Chips label="Filter orders" options={options} value={status} onChange={setStatus} />
        }
        emptyState={{
          ...EMPTY_STATES[status],
          action: status === openStatus ? { ...emptyAction, variant: 'secondary' } : undefined,
        }}
        renderItem={renderOrderRow}
      />
      {orderSheets}
    </>
  );
}
