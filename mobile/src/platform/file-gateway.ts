import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile, FileGateway } from './app-services';

/** Returns the file's URI. It stays in the cache, because the receiving app may read it later. */
function writeCacheFile({ name, bytes }: DownloadedFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** iOS rejects `printAsync` when the user closes the dialog without printing. */
function ignorePrintCancellation(error: { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') {
    throw error;
  }
}

export const fileGateway: FileGateway = {
  shareFile: (file) =>
    shareAsync(writeCacheFile(file), { mimeType: file.mimeType, dialogTitle: file.name }),
  printFile: (file) => printAsync({ uri: writeCacheFile(file) }).catch(ignorePrintCancellation),
};
