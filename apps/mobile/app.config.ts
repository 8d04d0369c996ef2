import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const APPLICATION_ID = 'app.kalitka.mobile';
const BRAND_COLOR = '#FF5A5F';
const RING_TIMEOUT_SECONDS = 60;

const englishStrings = {
  CFBundleDisplayName: 'Kalitka',
  NSMicrophoneUsageDescription:
    'Kalitka uses the microphone so that your visitor can hear you when you answer the intercom.',
};

const russianStrings: typeof englishStrings = {
  CFBundleDisplayName: 'Калитка',
  NSMicrophoneUsageDescription:
    'Микрофон нужен, чтобы гость слышал вас, когда вы отвечаете на звонок домофона.',
};

/** Permissions that libraries or Expo's project template declare and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  ['expo-localization', { supportedLocales: ['en', 'ru'] }],
  ['expo-secure-store', { faceIDPermission: false }],
  // expo-callkit-telecom's incoming call screen calls `setShowWhenLocked`, added in API level 27.
  ['expo-build-properties', { android: { minSdkVersion: 27 } }],
  ['expo-callkit-telecom', { incomingCallTimeout: RING_TIMEOUT_SECONDS, cameraPermission: false }],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: BRAND_COLOR,
      // The silent `call_ended` push runs a background task.
      enableBackgroundRemoteNotifications: true,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#FFF8F6',
      dark: { backgroundColor: '#0B1727' },
    },
  ],
];

/** A development build gets the URL from Metro at each start. Every other build embeds it. */
function getApiBaseUrl(): string | undefined {
  const { KALITKA_API_URL: apiBaseUrl, EAS_BUILD_PROFILE: buildProfile } = process.env;
  if (buildProfile && buildProfile !== 'development' && !apiBaseUrl?.startsWith('https://')) {
    throw new Error(
      `The ${buildProfile} build profile requires an https:// URL in KALITKA_API_URL`,
    );
  }
  return apiBaseUrl;
}

function findGoogleServicesFile(projectRoot: string): string | undefined {
  const filePath = resolve(projectRoot, process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json');
  return existsSync(filePath) ? filePath : undefined;
}

/**
 * Without Firebase's configuration, expo-callkit-telecom crashes the Android app at start-up.
 * This mod runs only when the Android project is generated, not on `expo start` or `expo export`.
 */
const withGoogleServicesCheck: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (!modConfig.android?.googleServicesFile) {
        throw new Error(
          'An Android build requires apps/mobile/google-services.json, or its path in ' +
            'GOOGLE_SERVICES_JSON. See docs/building-for-phones.md.',
        );
      }
      return modConfig;
    },
  ]);

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return withGoogleServicesCheck({
    name: 'Kalitka',
    slug: 'kalitka',
    scheme: 'kalitka',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // The navigator locks every screen to portrait, except full-screen video.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: {
      en: { ios: englishStrings, android: { app_name: englishStrings.CFBundleDisplayName } },
      ru: { ios: russianStrings, android: { app_name: russianStrings.CFBundleDisplayName } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        NSMicrophoneUsageDescription: englishStrings.NSMicrophoneUsageDescription,
        CFBundleAllowMixedLocalizations: true,
      },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the cached call history and pass codes off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: findGoogleServicesFile(projectRoot),
    },
    plugins,
    extra: { apiBaseUrl: getApiBaseUrl() },
  });
}
