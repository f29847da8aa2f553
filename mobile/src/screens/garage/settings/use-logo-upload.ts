import { randomUUID } from 'expo-crypto';
import { useUpdateGarage } from '@/api/garages';
import type { UploadContext } from '@/api/upload';
import { useUploadMutation } from '@/api/use-upload-mutation';
import { showSuccessToast } from '@/lib/toasts';
import { uploadStoredPhoto } from '@/offline/photo-upload';

interface LogoUpload {
  uploadLogo: (temporaryUri: string) => void;
  /** A fraction from 0 to 1, or null while no upload is running. */
  progress: number | null;
  failure: { error: Error; temporaryUri: string } | null;
}

/** Returns the media ID. */
async function uploadImage(temporaryUri: string, context: UploadContext): Promise<string> {
  const { photoGateway } = context.services;
  const fileName = `${randomUUID()}.jpg`;
  await photoGateway.storePhoto(fileName, temporaryUri);
  try {
    return await uploadStoredPhoto(fileName, context);
  } finally {
    await photoGateway.deletePhoto(fileName);
  }
}

export function useLogoUpload(garageId: string): LogoUpload {
  const updateGarage = useUpdateGarage(garageId);
  const { mutation, progress } = useUploadMutation(async (temporaryUri: string, context) => {
    await updateGarage({ logoMediaId: await uploadImage(temporaryUri, context) });
    showSuccessToast('Logo saved');
  });

  return {
    uploadLogo: mutation.mutate,
    progress,
    failure: mutation.isError ? { error: mutation.error, temporaryUri: mutation.variables } : null,
  };
}
