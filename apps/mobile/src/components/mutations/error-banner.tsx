import { Banner } from '@kalitka/ui';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getErrorMessage } from '@/i18n/error-messages';

/** Shows why a request failed. Renders nothing without an `error`, or while offline. */
export function ErrorBanner({ error }: { error: unknown }) {
  const isOnline = useIsOnline();
  return error && isOnline ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}
