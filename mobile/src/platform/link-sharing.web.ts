import { copyText } from './clipboard';

/** Copies the link in a browser that has no share sheet. */
export async function shareLink(message: string, url: string): Promise<void> {
  if (navigator.share === undefined) {
    return copyText('Link', url);
  }
  await navigator.share({ text: message, url }).catch((error: Error) => {
    // AbortError means that the user closed the sheet.
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}
