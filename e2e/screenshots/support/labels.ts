import { readFileSync } from 'node:fs';
import type { Language } from '@kalitka/api-client';
import { resolveRepositoryPath } from '@kalitka/launcher/paths';

/** A key of the app's translations, such as `passes:form.submit`. */
export type LabelKey = `${string}:${string}`;

/** Returns a pattern for the translated text, with any value in its placeholders. */
export function buildLabelPattern(language: Language, labelKey: LabelKey): RegExp {
  const [namespace, ...keyPath] = labelKey.split(/[:.]/);
  const path = resolveRepositoryPath(`apps/mobile/src/i18n/locales/${language}/${namespace}.json`);
  const text = keyPath.reduce((node, key) => node?.[key], JSON.parse(readFileSync(path, 'utf8')));
  if (typeof text !== 'string') throw new Error(`labelKey=${labelKey} is not in ${path}`);
  const pattern = text
    .replace(/[.?+()]/g, '\\$&')
    .replace(/{{.+?}}/g, '.+')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${pattern}$`);
}
