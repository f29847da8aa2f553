import { type ReactElement, useState } from 'react';
import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { useJobPhotos } from '@/api/job-photos';
import type { Job } from '@/api/schema.generated';
import { AddPhotoButton } from '@/components/photos/add-photo-button';
import { PendingPhotoTile, PhotoGrid, PhotoTile } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage } from '@/components/ui/state-message';
import { colors } from '@/constants/theme';
import type { Command } from '@/offline/commands';
import { usePendingCommands } from '@/offline/use-command-queue';
import { PhotoControls } from './photo-controls';
import { NewPhotoSheet } from './photo-sheets';

/** The server's limit. It is checked before the camera opens, because a refused photo is deleted. */
const MAX_PHOTOS_PER_JOB = 100;

const SHARED_BADGE = { label: 'Shared', icon: 'eye', color: colors.success };
const INTERNAL_BADGE = { label: 'Staff only', icon: 'lock', color: colors.textMuted };

function usePhotoCommands(jobId: string): Command<'add_job_photo'>[] {
  return usePendingCommands()
    .filter((command) => command.type === 'add_job_photo')
    .filter((command) => command.jobId === jobId)
    .reverse();
}

export function usePhotosTabLabel(jobId: string): string {
  const uploadedCount = useJobPhotos(jobId).data?.items.length ?? 0;
  const photoCount = uploadedCount + usePhotoCommands(jobId).length;
  return photoCount > 0 ? `Photos ${photoCount}` : 'Photos';
}

export function PhotosTab({ job }: { job: Job }): ReactElement {
  const query = useJobPhotos(job.id);
  const commands = usePhotoCommands(job.id);
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const photos = query.data?.items ?? [];
  const photoCount = photos.length + commands.length;
  const hasPhotos = photoCount > 0;
  return (
    <>
      {photoCount < MAX_PHOTOS_PER_JOB ? (
        <AddPhotoButton
          label="Add photo"
          purpose="Baylight uses the camera to record the vehicle’s condition."
          onPick={setPickedUri}
        />
      ) : (
        <Banner
          icon="image"
          color={colors.warning}
          message={getErrorMessage(new ApiError('PHOTO_LIMIT'))}
        />
      )}
      {hasPhotos && (
        <PhotoGrid>
          {commands.map((command) => (
            <PendingPhotoTile key={command.id} command={command} />
          ))}
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              status={
                <Row>
                  <Badge {...(photo.isShared ? SHARED_BADGE : INTERNAL_BADGE)} />
                </Row>
              }
              onPress={() => setSelectedId(photo.id)}
            />
          ))}
        </PhotoGrid>
      )}
      <QueryState query={query} isInline>
        {() =>
          !hasPhotos && (
            <StateMessage
              icon="camera"
              title="No photos yet"
              message="Photos stay with your team until you share them with the customer."
            />
          )
        }
      </QueryState>
      <PhotoViewer
        photos={photos}
        selectedId={selectedId}
        onSelect={setSelectedId}
        renderControls={(photo) => <PhotoControls job={job} photo={photo} />}
      />
      {pickedUri !== null && (
        <NewPhotoSheet job={job} temporaryUri={pickedUri} onClose={() => setPickedUri(null)} />
      )}
    </>
  );
}
