import type { ReactElement } from 'react';
import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import type { Job } from '@/api/schema.generated';
import { Banner } from '@/components/ui/banner';
import type { ButtonProps } from '@/components/ui/button';
import { colors } from '@/constants/theme';
import type { JobPhotoTarget } from '@/offline/commands';
import { useEnqueueJobPhotos, useJobPhotoCount } from '@/offline/use-pending-photos';
import { AddPhotoButton } from './add-photo-button';

/** The server's limit. It is checked before the camera opens, because a refused photo is deleted. */
const MAX_PHOTOS_PER_JOB = 100;
const MAX_PHOTOS_PER_PICK = 20;

interface AddJobPhotoButtonProps {
  job: Job;
  body?: JobPhotoTarget['body'];
  variant?: ButtonProps['variant'];
  /** Replaces the default action, which enqueues the photos with `body`. */
  onPick?: (temporaryUris: string[]) => void;
}

export function AddJobPhotoButton({
  job,
  body = {},
  variant,
  onPick,
}: AddJobPhotoButtonProps): ReactElement {
  const enqueueJobPhotos = useEnqueueJobPhotos();
  const remainingCount = MAX_PHOTOS_PER_JOB - useJobPhotoCount(job.id);
  const target = { jobId: job.id, subject: job.number, body };
  return remainingCount > 0 ? (
    <AddPhotoButton
      label="Add photo"
      purpose="Baylight uses the camera to record the vehicle’s condition."
      variant={variant}
      maxCount={Math.min(remainingCount, MAX_PHOTOS_PER_PICK)}
      recoveryTarget={target}
      onPick={(...uris) => (onPick ? onPick(uris) : enqueueJobPhotos(uris, target))}
    />
  ) : (
    <Banner
      icon="image"
      color={colors.warning}
      message={getErrorMessage(new ApiError('PHOTO_LIMIT'))}
    />
  );
}
