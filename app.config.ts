import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.tanaya.savings';
const BRAND_COLOR = '#1F2C8C';
const PRIMARY_COLORS = { light: '#3346C2', dark: '#B9C3FF' };
const BACKGROUND_COLORS = { light: '#F5F6FB', dark: '#0F1119' };
const SUPPORTED_LOCALES = ['en', 'hi'];

function getAndroidMapKey(): string | undefined {
  const mapKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();
  if (mapKey) return mapKey;
  if (process.env.EAS_BUILD_PROFILE === 'production' && process.env.EAS_BUILD_PLATFORM !== 'ios') {
    throw new Error(
      'GOOGLE_MAPS_ANDROID_API_KEY is required by the production profile. See docs/releasing.md.',
    );
  }
  return undefined;
}

export default function createConfig(): ExpoConfig {
  const androidMapKey = getAndroidMapKey();

  return {
    name: 'Tanaya',
    slug: 'tanaya',
    description: packageJson.description,
    version: packageJson.version,
    scheme: 'tanaya',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: PRIMARY_COLORS.light,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      // Mods run in reverse order, so this entry must precede expo-notifications.
      './plugins/withoutPushNotifications.ts',
      './plugins/withoutAndroidBackup.ts',
      './plugins/withoutRecentsScreenshot.ts',
      './plugins/withoutUnusedPermissions.ts',
      ['./plugins/withAndroidAccentColor.ts', PRIMARY_COLORS],
      // The generated sitemap route mounts outside the disclaimer guard.
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: SUPPORTED_LOCALES, supportsRTL: false }],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', color: PRIMARY_COLORS.light },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 112,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: {
            image: './assets/images/splash-icon.png',
            backgroundColor: BACKGROUND_COLORS.dark,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    ],
    experiments: { reactCompiler: true },
    extra: {
      hasAndroidMapKey: androidMapKey !== undefined,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
