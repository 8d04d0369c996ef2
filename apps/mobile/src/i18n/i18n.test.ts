it('selects Russian plurals on an engine without Intl.PluralRules and Intl.Locale', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');

  const { i18n } = jest.requireActual<typeof import('./i18n')>('./i18n');

  expect(i18n.t('settings:addressCount', { count: 5, lng: 'ru' })).toBe('5 адресов');
});
