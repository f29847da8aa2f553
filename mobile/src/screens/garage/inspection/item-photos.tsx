import type { ReactElement } from 'react';
import { useJobPhotos } from '@/api/job-photos';
import type { JobPhoto } from '@/api/schema.generated';
import { PendingPhotoTile } from '@/components/photos/pending-photo-tile';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import type { Command } from '@/offline/commands';
import { usePhotoCommands } from '@/offline/use-pending-photos';

/** Returns the uploaded `photos` and the queued upload `commands` of one inspection item. */
export function useItemPhotos(
  jobId: string,
  itemName: string,
): { photos: JobPhoto[]; commands: Command<'add_job_photo'>[] } {
  const photos = useJobPhotos(jobId).data?.items ?? [];
  const commands = usePhotoCommands(jobId);
  return {
    photos: photos.filter((photo) => photo.inspectionItemName === itemName),
    commands: commands.filter(({ body }) => body.inspectionItemName === itemName),
  };
}

export function ItemPhotos({ jobId, itemName }: { jobId: string; itemName: string }): ReactElement {
  const { photos, commands } = useItemPhotos(jobId, itemName);
  return (
    <>
      <PhotoThumbnails photos={photos} subject={itemName} />
      {commands.length > 0 && (
        <PhotoGrid>
          {commands.map((command) => (
            <PendingPhotoTile key={command.id} command={command} />
          ))}
        </PhotoGrid>
      )}
    </>
  );
}
