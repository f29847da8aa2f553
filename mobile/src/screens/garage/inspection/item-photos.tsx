import type { ReactElement } from 'react';
import { useJobPhotos } from '@/api/job-photos';
import { PendingPhotoTile, PhotoGrid } from '@/components/photos/photo-grid';
import { PhotoThumbnails } from '@/components/photos/photo-thumbnails';
import { usePhotoCommands } from '@/offline/use-pending-photos';

/** The uploaded and queued photos of one inspection item. */
export function ItemPhotos({ jobId, itemName }: { jobId: string; itemName: string }): ReactElement {
  const photos = useJobPhotos(jobId).data?.items ?? [];
  const commands = usePhotoCommands(jobId).filter(
    ({ body }) => body.inspectionItemName === itemName,
  );
  return (
    <>
      <PhotoThumbnails
        photos={photos.filter((photo) => photo.inspectionItemName === itemName)}
        subject={itemName}
      />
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
