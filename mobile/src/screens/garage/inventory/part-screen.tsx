import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePart, useStockMoves } from '@/api/parts';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useCurrentTime } from '@/hooks/use-current-time';
import { OrderPartButton } from '../orders/order-part-button';
import { PartOrdersSection } from '../orders/part-orders-section';
import { PartActionBar } from './part-action-bar';
import { PartOverview } from './part-overview';
import { StockMoveRow } from './stock-move-row';

const NO_MOVES = {
  icon: 'clock-rotate-left',
  title: 'No stock changes yet',
  message: 'Deliveries, counts and use on jobs appear here.',
} as const;

export function PartScreen({ route }: StaticScreenProps<{ partId: string }>): ReactElement {
  const { partId } = route.params;
  const navigation = useNavigation();
  const now = useCurrentTime();
  const partQuery = usePart(partId);
  const movesQuery = useStockMoves(partId);

  const header = (
    <ScreenHeader
      title={partQuery.data?.name ?? 'Part'}
      subtitle={partQuery.data?.sku}
      actions={
        partQuery.data && (
          <IconButton
            icon="edit-2"
            label="Edit part"
            onPress={() => navigation.navigate('EditPart', { partId })}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={partQuery} shape="report">
        {(part) => (
          <>
            <PagedList
              query={movesQuery}
              header={
                <>
                  <PartOverview part={part} />
                  <PartOrdersSection partId={partId} />
                  {!part.isArchived && (
                    <OrderPartButton
                      locationId={part.locationId}
                      item={{ partId, description: part.name, qty: 1 }}
                    />
                  )}
                  <Section title="History" />
                </>
              }
              emptyState={NO_MOVES}
              isDivided
              renderItem={(move) => <StockMoveRow move={move} now={now} />}
            />
            <PartActionBar part={part} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
