import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import type { NewCommand } from './commands';
import { useEnqueueCommand } from './use-command-queue';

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

/** Null until the URI is resolved. */
export function useStoredPhotoUri(fileName: string): string | null {
  const { photoGateway } = useAppRuntime().services;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void photoGateway.findPhotoUri(fileName).then(setUri);
  }, [photoGateway, fileName]);
  return uri;
}
