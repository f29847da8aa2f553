import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showWarningToast } from '@/lib/toasts';

export async function startPhoneCall(phone: string): Promise<void> {
  const url = `tel:${phone}`;
  try {
    await openURL(url);
  } catch {
    // iOS also rejects when the user cancels its call prompt.
    const isCancelled = Platform.OS === 'ios' && (await canOpenURL(url));
    if (!isCancelled) {
      showWarningToast(`This device can’t make calls. The number is ${phone}.`);
    }
  }
}
