import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePart, useStockMoves, useUpdatePart } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useCurrentTime } from '@/hooks/use-current-time';
import { showSuccessToast } from '@/lib/toasts';
import { PartOverview } from './part-overview';
import { StockMoveRow } from './stock-move-row';

const NO_MOVES = {
  icon: 'clock-rotate-left',
  title: 'No stock changes yet',
  message: 'Deliveries, counts and use on jobs appear here.',
};

function PartActionBar({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const updatePart = useUpdatePart(part.id);
  const requestConfirmation = useConfirmDialog();

  async function archivePart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Archive this part?',
      message: 'It leaves your parts list and low-stock alerts. You can restore it later.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await updatePart({ isArchived: true });
      showSuccessToast('Part archived');
    }
  }

  async function restorePart(): Promise<void> {
    await updatePart({ isArchived: false });
    showSuccessToast('Part restored');
  }

  return part.isArchived ? (
    <ActionBar>
      <Button label="Restore part" icon="rotate-ccw" isFlexible onPress={restorePart} />
    </ActionBar>
  ) : (
    <ActionBar>
      <IconButton icon="archive" label="Archive part" shape="square" onPress={archivePart} />
      <Button
        label="Adjust stock"
        isFlexible
        onPress={() => navigation.navigate('AdjustStock', { partId: part.id })}
      />
    </ActionBar>
  );
}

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
      <QueryState query={partQuery}>
        {(part) => (
          <>
            <PagedList
              query={movesQuery}
              header={
                <>
                  <PartOverview part={part} />
                  <Section title="History" />
                </>
              }
              emptyState={NO_MOVES}
              renderItem={(move) => (
                <ListCard>
                  <StockMoveRow move={move} now={now} />
                </ListCard>
              )}
            />
            <PartActionBar part={part} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
