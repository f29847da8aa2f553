import { type ReactElement, useState } from 'react';
import { AddJobPhotoButton } from '@/components/photos/add-job-photo-button';
import { PendingPhotoTile } from '@/components/photos/pending-photo-tile';
import { PhotoGrid, PhotoTile } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import type { Command } from '@/offline/commands';
import { PhotoControls } from '../job-card/photo-controls';
import type { CheckInProps } from './check-in-layout';

export function DamagePhotos({
  job,
  checkIn: { signature },
  photos,
  commands,
}: CheckInProps & { commands: Command<'add_job_photo'>[] }): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const unsignedBadge = (
    <Row>
      <Badge label="After signing" color={colors.warning} />
    </Row>
  );

  return (
    <>
      {photos.length + commands.length > 0 && (
        <PhotoGrid>
          {commands.map((command) => (
            <PendingPhotoTile key={command.id} command={command} />
          ))}
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              status={signature && !signature.photoIds.includes(photo.id) && unsignedBadge}
              onPress={() => setSelectedId(photo.id)}
            />
          ))}
        </PhotoGrid>
      )}
      <AddJobPhotoButton job={job} body={{ isExistingDamage: true }} />
      <PhotoViewer
        photos={photos}
        selectedId={selectedId}
        onSelect={setSelectedId}
        renderControls={(photo) => <PhotoControls job={job} photo={photo} />}
      />
    </>
  );
}
