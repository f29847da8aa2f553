import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PhotoGateway } from '@/platform/app-services';
import { getFileName, type QueueContent } from './commands';

const FORMAT_VERSION = 1;

function getStorageKey(userId: string): string {
  return `baylight.queue.${userId}`;
}

/** Throws for an unknown format version, so that such a queue is never overwritten. */
export async function readQueue(userId: string): Promise<QueueContent> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  if (json === null) {
    return { commands: [], notices: [] };
  }
  const { version, ...content }: QueueContent & { version: number } = JSON.parse(json);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Queue format version is ${version}, expected ${FORMAT_VERSION}`);
  }
  return content;
}

export function writeQueue(userId: string, content: QueueContent): Promise<void> {
  return AsyncStorage.setItem(
    getStorageKey(userId),
    JSON.stringify({ version: FORMAT_VERSION, ...content }),
  );
}

/** Also deletes the photos that the queued commands were to upload. */
export async function deleteQueue(userId: string, photoGateway: PhotoGateway): Promise<void> {
  const { commands } = await readQueue(userId);
  await AsyncStorage.removeItem(getStorageKey(userId));
  for (const command of commands) {
    const fileName = getFileName(command);
    if (fileName) {
      await photoGateway.deletePhoto(fileName);
    }
  }
}
