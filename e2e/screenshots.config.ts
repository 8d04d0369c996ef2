import { defineConfig } from '@playwright/test';
import e2eConfig from './playwright.config';
import { LANGUAGES } from './screenshots/support/personas';

const LOCALES = { en: 'en-GB', ru: 'ru-RU' };

export default defineConfig({
  ...e2eConfig,
  testMatch: 'screenshots/*.scenes.ts',
  globalSetup: './screenshots/support/global-setup.ts',
  fullyParallel: true,
  workers: '50%',
  projects: LANGUAGES.map((language) => ({ name: language, use: { locale: LOCALES[language] } })),
  use: {
    ...e2eConfig.use,
    deviceScaleFactor: Number(process.env.KALITKA_SCREENSHOT_SCALE || 1),
    launchOptions: {
      ...e2eConfig.use?.launchOptions,
      // Hinting changes the width of text, which would then wrap differently from a phone's.
      args: [...(e2eConfig.use?.launchOptions?.args ?? []), '--font-render-hinting=none'],
    },
  },
});
