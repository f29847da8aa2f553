import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useChangeOrderStatus, useEmailPartOrder } from '@/api/part-orders';
import type { PartOrderStatus } from '@/api/schema.generated';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { startPhoneCall } from '@/platform/phone-call';
import { formatOrderTitle } from './order-messages';
import type { OrderFormName, OrderSheetProps } from './order-sheet-props';

interface OrderMenuProps extends OrderSheetProps {
  isOnJobCard: boolean;
  onOpenForm: (name: OrderFormName) => void;
}

export function OrderMenu({
  order,
  isOnJobCard,
  onOpenForm,
  onClose,
}: OrderMenuProps): ReactElement {
  const navigation = useNavigation();
  const changeOrderStatus = useStockConfirmation(useChangeOrderStatus(order));
  const emailPartOrder = useEmailPartOrder(order.id);
  const requestConfirmation = useConfirmDialog();
  const { jobId, emailStatus, isCore } = order;
  const { name, phone, email } = order.supplier;

  async function cancelOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message: `${name} is not told, so let them know yourself.`,
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
    });
    if (isConfirmed) {
      await changeOrderStatus({ status: 'cancelled' });
    }
  }

  const itemsByStatus: Record<PartOrderStatus, MenuEntry[]> = {
    ordered: [
      {
        title: 'Edit order',
        subtitle: 'Supplier, quantity or expected time',
        icon: 'pen',
        onPress: () => onOpenForm('edit'),
      },
      email !== null &&
        (emailStatus === null || emailStatus === 'failed') && {
          title: 'Email order',
          subtitle: email,
          icon: 'envelope',
          onPress: () => emailPartOrder(),
        },
      { title: 'Cancel order', icon: 'xmark', isDestructive: true, onPress: cancelOrder },
    ],
    received: [
      {
        title: 'Cost and reference',
        subtitle: order.supplierReference ?? undefined,
        icon: 'receipt',
        onPress: () => onOpenForm('receipt'),
      },
      {
        title: 'Return to supplier',
        subtitle: 'A wrong part or an old core',
        icon: 'truck-arrow-right',
        onPress: () => onOpenForm('return'),
      },
      {
        title: 'It hasn’t arrived',
        subtitle: 'Puts it back on order',
        icon: 'rotate-left',
        onPress: () => changeOrderStatus({ status: 'ordered' }),
      },
    ],
    to_return: [
      {
        title: 'Don’t return it',
        icon: 'rotate-left',
        onPress: () => changeOrderStatus({ status: isCore ? 'cancelled' : 'received' }),
      },
    ],
    credited: [
      {
        title: 'Not credited yet',
        icon: 'rotate-left',
        onPress: () => changeOrderStatus({ status: 'to_return' }),
      },
    ],
    cancelled: [],
  };
  const items: MenuEntry[] = [
    jobId !== null &&
      !isOnJobCard && {
        title: `Open ${order.jobNumber}`,
        icon: 'wrench',
        onPress: () => navigation.navigate('JobCard', { jobId }),
      },
    phone !== null && {
      title: `Call ${name}`,
      icon: 'phone',
      onPress: () => startPhoneCall(phone),
    },
    ...itemsByStatus[order.status],
  ];
  return <MenuSheet title={formatOrderTitle(order)} items={items} onClose={onClose} />;
}
