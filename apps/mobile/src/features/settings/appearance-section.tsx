import { Card, Field, Section, SegmentedControl } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/language';
import { useLanguage } from '@/i18n/use-language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  languageSelected,
  selectThemePreference,
  type ThemePreference,
  themeSelected,
} from '@/store/preferences-slice';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const theme = useAppSelector(selectThemePreference);

  return (
    <Section title={t('appearance.title')}>
      <Card>
        <Field label={t('appearance.language')}>
          <SegmentedControl
            aria-label={t('appearance.language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={(value) => dispatch(languageSelected(value))}
          />
        </Field>
        <Field label={t('appearance.theme')}>
          <SegmentedControl
            aria-label={t('appearance.theme')}
            options={THEMES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
            value={theme}
            onChange={(value) => dispatch(themeSelected(value))}
          />
        </Field>
      </Card>
    </Section>
  );
}
