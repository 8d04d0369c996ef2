import { Banner } from '@kalitka/ui';
import { getErrorMessage } from '@/i18n/error-messages';

/** Shows why a request failed. Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}
