import type { ReactElement } from 'react';
import { useSignOut } from '@/api/auth';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { formatCount } from '@/lib/text';
import { usePendingCommands } from '@/offline/use-command-queue';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const requestConfirmation = useConfirmDialog();
  const commandCount = usePendingCommands().length;

  async function signOutIfConfirmed(): Promise<void> {
    const isConfirmed =
      commandCount === 0 ||
      (await requestConfirmation({
        title: `${formatCount(commandCount, 'change')} not synced yet`,
        message:
          'Unsynced changes stay on this device, and are sent the next time you sign in here.',
        confirmLabel: 'Sign out anyway',
      }));
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <Button label="Sign out" icon="log-out" variant="secondary" onPress={signOutIfConfirmed} />
  );
}
