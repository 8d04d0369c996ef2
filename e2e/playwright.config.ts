import { findChromium, LOOPBACK_WEBRTC_FLAG } from '@kalitka/launcher/programs';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { PREVIEW_URL, STACK_ENVIRONMENT, USES_RUNNING_STACK } from './support/stack';

const testStack: PlaywrightTestConfig['webServer'] = {
  name: 'stack',
  command: 'npm run dev -- --reset --no-reload --static-preview --without metro --without seed',
  cwd: '..',
  env: STACK_ENVIRONMENT,
  wait: { stdout: /Kalitka is ready/ },
  // The first export of the preview takes several minutes on two cores.
  timeout: 10 * 60_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // The tests share one simulator, and some of them take an operator offline.
  workers: 1,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: USES_RUNNING_STACK ? undefined : testStack,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    permissions: ['microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        LOOPBACK_WEBRTC_FLAG,
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
});
