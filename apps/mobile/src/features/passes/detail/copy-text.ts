import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showSuccessToast } from '@/components/toast';

export function copyText(text: string, confirmation: string) {
  return setStringAsync(text).then(() => showSuccessToast(confirmation), showErrorToast);
}
