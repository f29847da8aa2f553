import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import type { Command } from '@/offline/commands';
import { useCommandQueue } from '@/offline/use-command-queue';
import { Button } from './button';
import { useConfirmDialog } from './overlay-host';
import { PromptCard } from './prompt-card';

export function FailedCommandCard({ command }: { command: Command }): ReactElement {
  const queue = useCommandQueue();
  const requestConfirmation = useConfirmDialog();

  async function discardIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop trying to save this change?',
      message: 'Baylight tries once more. If that fails, the change is removed from this device.',
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) {
      queue?.discardFailedCommand(command.id);
    }
  }

  return (
    <PromptCard
      icon="rotate"
      color={colors.warning}
      title={`${command.subject}: change not synced yet`}
      message="Something went wrong on our side. Your change is safe on this device, and we keep trying."
    >
      <Button
        label="Stop trying"
        variant="secondary"
        isCompact
        isFlexible
        onPress={discardIfConfirmed}
      />
    </PromptCard>
  );
}
