import { type ReactElement, useState } from 'react';
import { useDeleteJobPhoto, useUpdateJobPhoto } from '@/api/job-photos';
import type { Job, JobPhoto } from '@/api/schema.generated';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { SwitchRow } from '@/components/ui/switch-row';
import { showSuccessToast } from '@/lib/toasts';
import { CaptionSheet } from './photo-sheets';

export function PhotoControls({ job, photo }: { job: Job; photo: JobPhoto }): ReactElement {
  const updatePhoto = useUpdateJobPhoto(job.id, photo.id);
  const deletePhoto = useDeleteJobPhoto(job.id, photo.id);
  const requestConfirmation = useConfirmDialog();
  const [isEditingCaption, setIsEditingCaption] = useState(false);

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'It is removed from the job for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deletePhoto();
      showSuccessToast('Photo deleted');
    }
  }

  return (
    <>
      <ListCard>
        {photo.inspectionItemName ? (
          <ListRow
            title={`Inspection: ${photo.inspectionItemName}`}
            subtitle="The customer sees it in the shared report and beside its estimate line."
          />
        ) : (
          <SwitchRow
            title="Share with customer"
            subtitle={photo.isShared ? `${job.customerName} can see it.` : 'Only staff see it.'}
            value={photo.isShared}
            onChange={(isShared) => updatePhoto({ isShared })}
          />
        )}
      </ListCard>
      <Row gap="sm">
        <IconButton
          icon="trash-2"
          label="Delete photo"
          shape="square"
          onPress={deleteIfConfirmed}
        />
        <Button
          label="Edit caption"
          icon="edit-2"
          variant="secondary"
          isFlexible
          onPress={() => setIsEditingCaption(true)}
        />
      </Row>
      {isEditingCaption && (
        <CaptionSheet job={job} photo={photo} onClose={() => setIsEditingCaption(false)} />
      )}
    </>
  );
}
