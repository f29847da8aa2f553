import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useUpdatePart } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { useCurrentGarage } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { TransferStockSheet } from './transfer-stock-sheet';

export function PartActionBar({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const updatePart = useUpdatePart(part.id);
  const requestConfirmation = useConfirmDialog();
  const canTransfer = useCurrentGarage().locations.some(({ id }) => id !== part.locationId);
  const [isTransferOpen, setIsTransferOpen] = useState(false);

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
      {canTransfer && (
        <Button label="Transfer" variant="secondary" onPress={() => setIsTransferOpen(true)} />
      )}
      <Button
        label="Adjust stock"
        isFlexible
        onPress={() => navigation.navigate('AdjustStock', { partId: part.id })}
      />
      {isTransferOpen && (
        <TransferStockSheet part={part} onClose={() => setIsTransferOpen(false)} />
      )}
    </ActionBar>
  );
}
