import { type ReactElement, useState } from 'react';
import { useJobPhotos } from '@/api/job-photos';
import type { Job, JobPhoto } from '@/api/schema.generated';
import { PendingPhotoTile } from '@/components/photos/pending-photo-tile';
import { PhotoGrid, PhotoTile } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';
import { StateMessage } from '@/components/ui/state-message';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { usePhotoCommands } from '@/offline/use-pending-photos';
import { PhotoControls } from './photo-controls';

const SHARED_BADGE = { label: 'Shared', icon: 'eye', color: colors.success } as const;
const INSPECTION_BADGE = {
  label: 'Inspection',
  icon: 'clipboard-check',
  color: colors.violet,
} as const;
const INTERNAL_BADGE = { label: 'Staff only', icon: 'lock', color: colors.textMuted } as const;

function PhotoBadge({ photo }: { photo: JobPhoto }): ReactElement {
  const sharingBadge = photo.isShared ? SHARED_BADGE : INTERNAL_BADGE;
  return (
    <Row>
      <Badge {...(photo.inspectionItemName ? INSPECTION_BADGE : sharingBadge)} />
    </Row>
  );
}

export function PhotosTab({ job }: { job: Job }): ReactElement {
  const query = useJobPhotos(job.id);
  const commands = usePhotoCommands(job.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const photos = query.data?.items ?? [];
  const hasPhotos = photos.length + commands.length > 0;
  return (
    <>
      {hasPhotos && (
        <PhotoGrid>
          {commands.map((command) => (
            <PendingPhotoTile key={command.id} command={command} />
          ))}
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              status={<PhotoBadge photo={photo} />}
              onPress={() => setSelectedId(photo.id)}
            />
          ))}
        </PhotoGrid>
      )}
      <QueryState query={query} isInline>
        {() =>
          !hasPhotos && (
            <StateMessage
              drawing={<VehicleDrawing vehicle={job.vehicle} width={200} />}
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
    </>
  );
}
