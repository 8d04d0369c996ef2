import { toApiError } from '@kalitka/api-client';
import { getErrorMessage } from '@/i18n/error-messages';
import { i18n } from '@/i18n/i18n';

/** A timeout and every 502, including a proxy's without an error body, are "Panel unreachable". */
export function describeOpenError(error: unknown): { title: string; message?: string } {
  const { status, code } = toApiError(error);
  if (status !== 502 && code !== 'timeout') return { title: getErrorMessage(error) };

  const mayHaveOpened = code !== 'panel_unreachable';
  return {
    title: i18n.t('errors:codes.panel_unreachable'),
    message: mayHaveOpened ? i18n.t('errors:codes.door_result_unknown') : undefined,
  };
}
