import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { AppHost } from '@/services';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createAppHost(): AppHost {
  void SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    hideSplashScreen: SplashScreen.hide,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
