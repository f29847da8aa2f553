import { type ReactElement, useState } from 'react';
import type { PartOrder } from '@/api/schema.generated';
import { useCurrentTime } from '@/hooks/use-current-time';
import { EditOrderSheet } from './edit-order-sheet';
import { OrderMenu } from './order-menu';
import { OrderReceiptSheet } from './order-receipt-sheet';
import { OrderRow } from './order-row';
import type { OrderFormName } from './order-sheet-props';
import { OrderCreditSheet, OrderReturnSheet } from './return-sheets';

const SHEET_BY_FORM_NAME = {
  edit: EditOrderSheet,
  receipt: OrderReceiptSheet,
  return: OrderReturnSheet,
  credit: OrderCreditSheet,
};

interface OrderRows {
  renderOrderRow: (order: PartOrder) => ReactElement;
  /** The open sheets, for the caller to render. */
  orderSheets: ReactElement;
}

/** Holds the sheets above the rows, which unmount when a status change removes them from the list. */
export function useOrderRows({ isOnJobCard }: { isOnJobCard: boolean }): OrderRows {
  const now = useCurrentTime();
  const [menuOrder, setMenuOrder] = useState<PartOrder | null>(null);
  const [form, setForm] = useState<{ name: OrderFormName; order: PartOrder } | null>(null);
  const Sheet = form && SHEET_BY_FORM_NAME[form.name];
  return {
    renderOrderRow: (order) => (
      <OrderRow
        key={order.id}
        order={order}
        now={now}
        isOnJobCard={isOnJobCard}
        onOpenMenu={() => setMenuOrder(order)}
        onOpenForm={(name) => setForm({ name, order })}
      />
    ),
    orderSheets: (
      <>
        {menuOrder && (
          <OrderMenu
            order={menuOrder}
            isOnJobCard={isOnJobCard}
            onOpenForm={(name) => setForm({ name, order: menuOrder })}
            onClose={() => setMenuOrder(null)}
          />
        )}
        {Sheet && <Sheet order={form.order} onClose={() => setForm(null)} />}
      </>
    ),
  };
}
