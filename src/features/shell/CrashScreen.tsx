import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button, ErrorState, Screen } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';

import { AppearanceProvider } from './AppearanceProvider';

/** The error boundary's view. It reports the error nowhere. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useTranslator();
  return (
    <Screen>
      <ErrorState title={t('shell.crash.title')} message={t('shell.crash.message')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </ErrorState>
    </Screen>
  );
}

/** Replaces the root layout, so it brings its own providers and hides the splash screen. */
export function RootCrashScreen(props: ErrorBoundaryProps) {
  const { host } = useServices();
  useEffect(() => host.hideSplashScreen(), [host]);
  return (
    <KeyboardProvider>
      <AppearanceProvider>
        <CrashScreen {...props} />
      </AppearanceProvider>
    </KeyboardProvider>
  );
}
