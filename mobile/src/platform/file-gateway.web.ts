import type { DownloadedFile, FileGateway } from './app-services';

/** A browser does not report when a download or print dialog has finished reading its source. */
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

  async printFile(file) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.src = createTemporaryUrl(file);
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
    setTimeout(() => frame.remove(), SOURCE_LIFETIME_MS);
  },
};
