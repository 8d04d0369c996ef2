import { toApiError } from '@kalitka/api-client';
import { i18n } from './i18n';
import { errors } from './locales/en';

function isKeyOf<Messages extends object>(
  messages: Messages,
  key: string,
): key is keyof Messages & string {
  return Object.hasOwn(messages, key);
}

/** Describes a failed request in the resident's language. An unknown code gets a general text. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = toApiError(error);
  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('errors:retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return i18n.t(`errors:codes.${isKeyOf(errors.codes, code) ? code : 'unknown_error'}`);
}

/** Translates an error type from a zod schema or from the `fields` of a 422 response. */
export function getFieldErrorMessage(errorType: string | undefined): string | undefined {
  if (errorType === undefined) return undefined;
  return i18n.t(`errors:fields.${isKeyOf(errors.fields, errorType) ? errorType : 'invalid'}`);
}
