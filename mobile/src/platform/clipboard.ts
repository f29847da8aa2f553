import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from '@/lib/toasts';

/** `label` names `text` in the toast. */
export async function copyText(label: string, text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new Error('The clipboard rejected the write');
  }
  showSuccessToast(`${label} copied`);
}
