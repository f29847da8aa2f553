import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OrderSuggestion, OrderSuggestionGroup } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useLocationLabel } from '@/hooks/use-location-label';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { startPhoneCall } from '@/platform/phone-call';
import type { OrderDraft } from './new-order-sheet';
import { formatOrderPurpose } from './order-messages';
import { SuggestionRow } from './suggestion-row';

interface SuggestionGroupCardProps {
  group: OrderSuggestionGroup;
  onOrder: (draft: OrderDraft) => void;
  onChooseSupplier: (item: OrderSuggestion) => void;
}

/** The items of a group with a supplier are selected by default. */
export function SuggestionGroupCard({
  group,
  onOrder,
  onChooseSupplier,
}: SuggestionGroupCardProps): ReactElement {
  const { supplier, locationId, cost } = group;
  const { currency } = useCurrentGarage();
  const locationLabel = useLocationLabel(locationId);
  const isNarrow = useIsNarrowWindow();
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const isSelected = ({ id }: OrderSuggestion): boolean => selectionById[id] ?? supplier !== null;
  const items = group.items
    .filter(isSelected)
    .map((item) => ({ ...item, purpose: formatOrderPurpose(item) }));
  const phone = supplier?.phone;
  const hasEmail = Boolean(supplier?.email);
  const buttonProps = { isCompact: true, isFlexible: true, isDisabled: items.length === 0 };
  return (
    <Column>
      <Row>
        <Text variant="section" role="heading" isFlexible>
          {joinDetails(supplier?.name ?? 'No supplier yet', locationLabel)}
        </Text>
        {cost !== null && items.length === group.items.length && (
          <Text variant="caption">{`Cost ${formatMoney(cost, currency)}`}</Text>
        )}
      </Row>
      <ListCard>
        {group.items.map((item) => (
          <SuggestionRow
            key={item.id}
            item={item}
            isSelected={isSelected(item)}
            onToggle={() => setSelectionById({ ...selectionById, [item.id]: !isSelected(item) })}
            onChooseSupplier={supplier ? undefined : () => onChooseSupplier(item)}
          />
        ))}
        {(supplier !== null || items.length > 0) && (
          <Row gap="sm" style={styles.actions}>
            {typeof phone === 'string' && (
              <IconButton
                icon="phone"
                label={`Call ${supplier?.name}`}
                onPress={() => startPhoneCall(phone)}
              />
            )}
            <Button
              {...buttonProps}
              label="Mark ordered"
              variant={hasEmail ? 'secondary' : 'primary'}
              onPress={() => onOrder({ locationId, supplier, items })}
            />
            {hasEmail && (
              <Button
                {...buttonProps}
                label={isNarrow ? 'Email' : 'Email order'}
                accessibilityLabel="Email order"
                isFlexible={!isNarrow}
                onPress={() => onOrder({ locationId, supplier, items, shouldEmail: true })}
              />
            )}
          </Row>
        )}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: spacing.sm },
});
