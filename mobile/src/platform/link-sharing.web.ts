import { showSuccessToast } from '@/lib/toasts';

/** Does not use `copyText`, because expo-clipboard reports success for a write that the browser refused. */
async function copyLink(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    showSuccessToast('Link copied');
  } catch {
    window.prompt('Copy this link', url);
  }
}

/**
 * Copies the link in a browser that has no share sheet, or that refuses it because a request has
 * outlasted the user activation. If the clipboard is refused too, it displays the link.
 */
export async function shareLink(message: string, url: string): Promise<void> {
  if (navigator.share === undefined) {
    return copyLink(url);
  }
  await navigator.share({ text: message, url }).catch(async (error: Error) => {
    // AbortError means that the user closed the sheet.
    if (error.name !== 'AbortError') {
      await copyLink(url);
    }
  });
}
