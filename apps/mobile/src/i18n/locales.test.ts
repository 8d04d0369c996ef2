import { i18n } from './i18n';
import * as en from './locales/en';
import * as ru from './locales/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function removePluralSuffixes(keys: string[]) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

it('has the same keys in Russian and English', () => {
  expect(removePluralSuffixes(listKeys(ru))).toEqual(removePluralSuffixes(listKeys(en)));
});

it.each([
  { language: 'English', messages: en, forms: ['one', 'other'] },
  { language: 'Russian', messages: ru, forms: ['one', 'few', 'many', 'other'] },
])('has every plural form of $language', ({ messages, forms }) => {
  const keys = listKeys(messages);
  const pluralKeys = removePluralSuffixes(keys.filter((key) => PLURAL_SUFFIX.test(key)));

  const expectedKeys = pluralKeys.flatMap((key) => forms.map((form) => `${key}_${form}`));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it.each([
  { count: 21, expected: '21 адрес' },
  { count: 3, expected: '3 адреса' },
  { count: 11, expected: '11 адресов' },
])('uses the Russian plural "$expected"', ({ count, expected }) => {
  expect(i18n.t('settings:addressCount', { count, lng: 'ru' })).toBe(expected);
});
