// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLanguage } from './language';
import * as en from './locales/en';
import * as ru from './locales/ru';
import { russianTypography } from './russian-typography';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(russianTypography)
  .init({
    resources: { en: { ...en }, ru: { ...ru } },
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    postProcess: russianTypography.name,
    interpolation: { escapeValue: false },
  });
