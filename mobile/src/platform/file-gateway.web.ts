import type { DownloadedFile, FileGateway } from './app-services';

/** A browser does not report when a download or PDF viewer has finished reading its source. */
const SOURCE_LIFETIME_MS = 10 * 60_000;

function createTemporaryUrl({ bytes, mimeType }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(url), SOURCE_LIFETIME_MS);
  return url;
}

export const fileGateway: FileGateway = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = createTemporaryUrl(file);
    link.download = file.name;
    link.click();
  },

  // The browser's PDF viewer prints the file.
  async printFile(file) {
    if (!window.open(createTemporaryUrl(file))) {
      throw new Error(`window.open was blocked for ${file.name}`);
    }
  },
};
