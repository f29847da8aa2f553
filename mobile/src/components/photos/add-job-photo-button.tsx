import type { ReactElement } from 'react';
import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { Banner } from '@/components/ui/banner';
import type { ButtonProps } from '@/components/ui/button';
import { colors } from '@/constants/theme';
import { useJobPhotoCount } from '@/offline/use-pending-photos';
import { AddPhotoButton } from './add-photo-button';

/** The server's limit. It is checked before the camera opens, because a refused photo is deleted. */
const MAX_PHOTOS_PER_JOB = 100;

interface AddJobPhotoButtonProps {
  jobId: string;
  variant?: ButtonProps['variant'];
  onPick: (temporaryUri: string) => unknown;
}

export function AddJobPhotoButton({ jobId, ...props }: AddJobPhotoButtonProps): ReactElement {
  return useJobPhotoCount(jobId) < MAX_PHOTOS_PER_JOB ? (
    <AddPhotoButton
      label="Add photo"
      purpose="Baylight uses the camera to record the vehicle’s condition."
      {...props}
    />
  ) : (
    <Banner
      icon="image"
      color={colors.warning}
      message={getErrorMessage(new ApiError('PHOTO_LIMIT'))}
    />
  );
}
