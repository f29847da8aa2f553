import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { AddJobPhotoButton } from '@/components/photos/add-job-photo-button';
import { ActionBar } from '@/components/ui/action-bar';
import { Column } from '@/components/ui/layout';
import { NewPhotoSheet } from './photo-sheets';

export function PhotosActionBar({ job }: { job: Job }): ReactElement {
  const [pickedUris, setPickedUris] = useState<string[]>([]);
  return (
    <ActionBar>
      <Column isFlexible>
        <AddJobPhotoButton job={job} variant="primary" onPick={setPickedUris} />
      </Column>
      {pickedUris.length > 0 && (
        <NewPhotoSheet job={job} temporaryUris={pickedUris} onClose={() => setPickedUris([])} />
      )}
    </ActionBar>
  );
}
