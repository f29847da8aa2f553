import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useJobPhotos } from '@/api/job-photos';
import { useAppRuntime } from '@/context/app-runtime';
import type { Command, JobPhotoTarget, NewCommand } from './commands';
import { useEnqueueCommand, usePendingCommands } from './use-command-queue';

type EnqueuePhoto = (
  temporaryUri: string,
  createCommand: (fileName: string) => NewCommand,
) => Promise<void>;

/** Stores a durable copy of a picked photo, and then the command that uploads it. */
export function useEnqueuePhoto(): EnqueuePhoto {
  const { photoGateway } = useAppRuntime().services;
  const enqueueCommand = useEnqueueCommand();
  return async (temporaryUri, createCommand) => {
    const fileName = `${randomUUID()}.jpg`;
    await photoGateway.storePhoto(fileName, temporaryUri);
    await enqueueCommand(createCommand(fileName));
  };
}

export function useEnqueueJobPhotos(): (
  temporaryUris: string[],
  target: JobPhotoTarget,
) => Promise<void> {
  const enqueuePhoto = useEnqueuePhoto();
  return async (temporaryUris, target) => {
    for (const uri of temporaryUris) {
      await enqueuePhoto(uri, (fileName) => ({ type: 'add_job_photo', fileName, ...target }));
    }
  };
}

/** Newest first. */
export function usePhotoCommands(jobId: string): Command<'add_job_photo'>[] {
  return usePendingCommands()
    .filter((command) => command.type === 'add_job_photo')
    .filter((command) => command.jobId === jobId)
    .reverse();
}

/** Includes queued photos. */
export function useJobPhotoCount(jobId: string): number {
  const uploadedCount = useJobPhotos(jobId).data?.items.length ?? 0;
  return uploadedCount + usePhotoCommands(jobId).length;
}

/** Null until the URI is resolved. */
export function useStoredPhotoUri(fileName: string): string | null {
  const { photoGateway } = useAppRuntime().services;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void photoGateway.findPhotoUri(fileName).then(setUri);
  }, [photoGateway, fileName]);
  return uri;
}
