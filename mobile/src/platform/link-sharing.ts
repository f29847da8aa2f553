import { Share } from 'react-native';

/** The URL is part of the message, because Android ignores the `url` property. */
export async function shareLink(message: string, url: string): Promise<void> {
  await Share.share({ message: `${message} ${url}` });
}
