import type { ReactElement } from 'react';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { PendingSyncBadge } from '@/components/ui/sync-status';
import { colors } from '@/constants/theme';
import { useQueueState } from '@/offline/use-command-queue';

/** The "Pending sync" badge, with a progress bar while the command's photo is being sent. */
export function UploadStatus({ commandId }: { commandId: string }): ReactElement {
  const progress = useQueueState((state) => state.progressByCommandId[commandId]);
  return (
    <Column gap="xs">
      <PendingSyncBadge />
      {progress !== undefined && (
        <ProgressBar label="Uploading photo" progress={progress} color={colors.warning} />
      )}
    </Column>
  );
}
