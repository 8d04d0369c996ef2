import { getLocales } from 'expo-localization';

export const LANGUAGES = ['ru', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a user can find it from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { ru: 'Русский', en: 'English' };

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of the phone's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}
