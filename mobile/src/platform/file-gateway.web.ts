import type { DownloadedFile, FileGateway } from './app-services';

/** A browser does not report when a download or PDF viewer has finished reading its source. */
const SOURCE_LIFETIME_MS = 10 * 60_000;

function createTemporaryUrl({ bytes, mimeType }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(url), SOURCE_LIFETIME_MS);
  return url;
}

async function saveFile(file: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = createTemporaryUrl(file);
  link.download = file.name;
  link.click();
}

export const fileGateway: FileGateway = {
  shareFile: saveFile,

  // The browser's PDF viewer prints the file.
  async printFile(file) {
    // A pop-up blocker refuses the window when the download has outlasted the user activation.
    if (!window.open(createTemporaryUrl(file))) {
      await saveFile(file);
    }
  },
};
