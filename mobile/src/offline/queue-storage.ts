import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueueContent } from './commands';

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
