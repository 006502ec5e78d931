import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import type { ThemeSetting } from '@/domain';
import { LanguageProvider, resolveLanguage } from '@/i18n';
import { useServices } from '@/services';
import { createPaperTheme, createTheme, ThemeContext, type Theme } from '@/theme';

function createNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

interface AppearanceProviderProps {
  themeSetting?: ThemeSetting;
  languageCode?: string;
}

/** Provides the language and the theme. Each follows the device unless its prop is set. */
export function AppearanceProvider(props: PropsWithChildren<AppearanceProviderProps>) {
  const { themeSetting = 'system', languageCode, children } = props;
  const { host } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const language = resolveLanguage([languageCode, ...host.getLanguageCodes()]);
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(scheme, language.script, fontScale),
    [scheme, language.script, fontScale],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => host.setNativeTheme(themeSetting), [host, themeSetting]);

  return (
    <LanguageProvider language={language}>
      <ThemeContext value={theme}>
        <PaperThemeProvider theme={paperTheme}>
          <NavigationThemeProvider value={navigationTheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </NavigationThemeProvider>
        </PaperThemeProvider>
      </ThemeContext>
    </LanguageProvider>
  );
}
