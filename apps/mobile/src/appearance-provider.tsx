import { ThemeProvider, UiProvider } from '@kalitka/ui';
import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/use-language';
import { useAppSelector } from '@/store/hooks';
import { selectThemePreference } from '@/store/preferences-slice';

/** Applies the preferred language and theme. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const language = useLanguage();
  const themePreference = useAppSelector(selectThemePreference);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const labels = useMemo(
    () => ({
      back: t('actions.back'),
      cancel: t('actions.cancel'),
      close: t('actions.close'),
      hidePassword: t('actions.hidePassword'),
      loading: t('loading'),
      showPassword: t('actions.showPassword'),
    }),
    [t],
  );

  return (
    <ThemeProvider colorScheme={themePreference === 'system' ? systemColorScheme : themePreference}>
      <UiProvider labels={labels}>{children}</UiProvider>
    </ThemeProvider>
  );
}
