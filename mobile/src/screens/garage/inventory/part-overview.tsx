import type { ReactElement } from 'react';
import type { Part } from '@/api/schema.generated';
import { Badge } from '@/components/ui/badge';
import { Card, ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney, formatQuantity } from '@/lib/money';
import { getStockStatus } from './stock-status';

function AmountCard({ label, amount }: { label: string; amount: number }): ReactElement {
  const { currency } = useCurrentGarage();
  return (
    <Column isFlexible>
      <Card>
        <Column gap="none">
          <Text variant="section">{formatMoney(amount, currency)}</Text>
          <Text variant="caption">{label}</Text>
        </Column>
      </Card>
    </Column>
  );
}

export function StockLevelCard({ part }: { part: Part }): ReactElement {
  const { label, color } = getStockStatus(part);
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="display">{formatQuantity(part.qty)} in stock</Text>
          <Text variant="caption">
            {part.minQty === null ? 'No minimum' : `Minimum level ${formatQuantity(part.minQty)}`} ·{' '}
            {part.locationName}
          </Text>
        </Column>
        {(part.isLowStock || part.isArchived) && <Badge label={label} color={color} />}
      </Row>
    </Card>
  );
}

export function PartOverview({ part }: { part: Part }): ReactElement {
  return (
    <>
      <StockLevelCard part={part} />
      <Row align="flex-start">
        <AmountCard label="Your cost" amount={part.cost} />
        <AmountCard label="Selling price" amount={part.price} />
      </Row>
      {(part.shelf !== null || part.barcode !== null) && (
        <ListCard>
          {part.shelf !== null && (
            <ListRow
              title={part.shelf}
              subtitle="Shelf"
              leading={<IconTile icon="boxes-stacked" />}
            />
          )}
          {part.barcode !== null && (
            <ListRow
              title={part.barcode}
              subtitle="Barcode"
              leading={<IconTile icon="barcode" />}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
