import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { AddJobPhotoButton } from '@/components/photos/add-job-photo-button';
import { ActionBar } from '@/components/ui/action-bar';
import { Column } from '@/components/ui/layout';
import { NewPhotoSheet } from './photo-sheets';

export function PhotosActionBar({ job }: { job: Job }): ReactElement {
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  return (
    <ActionBar>
      <Column isFlexible>
        <AddJobPhotoButton jobId={job.id} variant="primary" onPick={setPickedUri} />
      </Column>
      {pickedUri !== null && (
        <NewPhotoSheet job={job} temporaryUri={pickedUri} onClose={() => setPickedUri(null)} />
      )}
    </ActionBar>
  );
}
