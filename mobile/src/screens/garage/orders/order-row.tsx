import type { ReactElement } from 'react';
import type { PartOrder, PartOrderStatus } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useLocationLabel } from '@/hooks/use-location-label';
import { joinDetails } from '@/lib/text';
import {
  formatOrderPurpose,
  formatOrderTitle,
  getOrderState,
  getOrderWarning,
} from './order-messages';
import type { OrderFormName } from './order-sheet-props';

const NEXT_ACTIONS: Partial<Record<PartOrderStatus, { label: string; formName: OrderFormName }>> = {
  ordered: { label: 'Receive', formName: 'receipt' },
  received: { label: 'Add cost', formName: 'receipt' },
  to_return: { label: 'Credit', formName: 'credit' },
};

interface OrderRowProps {
  order: PartOrder;
  now: Date;
  isOnJobCard: boolean;
  onOpenMenu: () => void;
  onOpenForm: (name: OrderFormName) => void;
}

export function OrderRow({
  order,
  now,
  isOnJobCard,
  onOpenMenu,
  onOpenForm,
}: OrderRowProps): ReactElement {
  const { label, color } = getOrderState(order, useCurrentGarage().currency, now);
  const locationLabel = useLocationLabel(order.locationId);
  const warning = getOrderWarning(order);
  const isComplete = order.status === 'received' && order.unitCost !== null;
  const action = isComplete ? undefined : NEXT_ACTIONS[order.status];
  return (
    <ListRow
      title={formatOrderTitle(order)}
      subtitle={
        <>
          {!isOnJobCard && (
            <Text variant="caption">{joinDetails(formatOrderPurpose(order), locationLabel)}</Text>
          )}
          <Text variant="caption">
            <Text variant="caption" color={color}>
              {label}
            </Text>
            {` · ${order.supplier.name}`}
          </Text>
          {warning !== null && (
            <Text variant="caption" color={colors.danger}>
              {warning}
            </Text>
          )}
        </>
      }
      control={
        action && (
          <Button
            label={action.label}
            accessibilityLabel={`${action.label}: ${order.description}`}
            variant="tinted"
            isCompact
            onPress={() => onOpenForm(action.formName)}
          />
        )
      }
      onPress={onOpenMenu}
    />
  );
}
