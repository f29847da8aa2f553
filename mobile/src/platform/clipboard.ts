import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from '@/lib/toasts';

export async function copyLink(url: string): Promise<void> {
  if (!(await setStringAsync(url))) {
    throw new Error('The clipboard rejected the write');
  }
  showSuccessToast('Link copied');
}
