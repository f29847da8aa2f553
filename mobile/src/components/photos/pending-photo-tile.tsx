import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { showSuccessToast, showWarningToast } from '@/lib/toasts';
import type { Command } from '@/offline/commands';
import { useCommandQueue } from '@/offline/use-command-queue';
import { PhotoTile } from './photo-grid';
import { PhotoViewer } from './photo-viewer';
import { UploadStatus } from './upload-status';

/** A queued photo. It opens a viewer, which can cancel `command`. */
export function PendingPhotoTile({ command }: { command: Command<'add_job_photo'> }): ReactElement {
  const queue = useCommandQueue();
  const requestConfirmation = useConfirmDialog();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const photo = {
    id: command.id,
    fileName: command.fileName,
    caption: command.body.caption ?? null,
  };
  const status = <UploadStatus commandId={command.id} />;

  async function removeIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'It won’t be added to the job. This can’t be undone.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) {
      return;
    }
    if (await queue?.cancelCommand(command)) {
      showSuccessToast('Photo removed');
    } else {
      showWarningToast('That photo is already uploaded. Delete it once it has synced.');
    }
  }

  return (
    <>
      <PhotoTile photo={photo} status={status} onPress={() => setSelectedId(photo.id)} />
      <PhotoViewer
        photos={[photo]}
        selectedId={selectedId}
        onSelect={setSelectedId}
        renderControls={() => (
          <>
            {status}
            <Button
              label="Remove photo"
              icon="trash-2"
              variant="secondary"
              onPress={removeIfConfirmed}
            />
          </>
        )}
      />
    </>
  );
}
