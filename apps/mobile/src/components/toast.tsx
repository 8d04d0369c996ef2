import { spacing, ToastView, type Tone } from '@kalitka/ui';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { getErrorMessage } from '@/i18n/error-messages';

const ERROR_VISIBILITY_MS = 5_000;
const NOTICE_VISIBILITY_MS = 3_000;

function createToastRenderer(tone: Tone) {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  return ({ isVisible, text1 = '', text2 }: ToastConfigParams<unknown>) =>
    isVisible && <ToastView tone={tone} title={text1} message={text2} />;
}

const toastConfig: ToastConfig = {
  error: createToastRenderer('danger'),
  info: createToastRenderer('info'),
  success: createToastRenderer('success'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      visibilityTime={NOTICE_VISIBILITY_MS}
    />
  );
}

export function showSuccessToast(title: string, message?: string) {
  Toast.show({ type: 'success', text1: title, text2: message });
}

export function showInfoToast(title: string, message?: string) {
  Toast.show({ type: 'info', text1: title, text2: message });
}

/** `error` is a translated text, or the error of a failed request. */
export function showErrorToast(error: unknown, message?: string) {
  const title = typeof error === 'string' ? error : getErrorMessage(error);
  Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: ERROR_VISIBILITY_MS });
}
