import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ApiError } from '@/api/api-error';
import { useUpdateGarage } from '@/api/garages';
import { useAppRuntime, useSession } from '@/context/app-runtime';
import { showSuccessToast } from '@/lib/toasts';
import type { CommandContext } from '@/offline/command-handler';
import { uploadStoredPhoto } from '@/offline/photo-upload';

interface LogoUpload {
  uploadLogo: (temporaryUri: string) => void;
  /** A fraction from 0 to 1, or null while no upload is running. */
  progress: number | null;
  failure: { error: Error; temporaryUri: string } | null;
}

/** Returns the media ID. */
async function uploadImage(temporaryUri: string, context: CommandContext): Promise<string> {
  const { photoGateway } = context.services;
  const fileName = `${randomUUID()}.jpg`;
  await photoGateway.storePhoto(fileName, temporaryUri);
  try {
    return await uploadStoredPhoto(fileName, context);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('NETWORK_ERROR');
  } finally {
    await photoGateway.deletePhoto(fileName);
  }
}

export function useLogoUpload(garageId: string): LogoUpload {
  const runtime = useAppRuntime();
  const session = useSession();
  const updateGarage = useUpdateGarage(garageId);
  const [progress, reportProgress] = useState(0);
  const mutation = useMutation({
    // Without a connection the upload fails immediately. The default mode would pause it.
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(temporaryUri: string) {
      if (!session) {
        throw new ApiError('UNAUTHENTICATED', 401);
      }
      reportProgress(0);
      const logoMediaId = await uploadImage(temporaryUri, { ...runtime, session, reportProgress });
      await updateGarage({ logoMediaId });
      showSuccessToast('Logo saved');
    },
  });
  return {
    uploadLogo: mutation.mutate,
    progress: mutation.isPending ? progress : null,
    failure: mutation.isError ? { error: mutation.error, temporaryUri: mutation.variables } : null,
  };
}
