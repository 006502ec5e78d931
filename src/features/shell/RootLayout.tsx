import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ICON_FONT_ASSETS, LoadingState, OverlayHost, ToastHost } from '@/components/ui';
import { RecoveryScreen } from '@/features/backup';
import { useServices } from '@/services';
import { StoresProvider, useDataState, useSetting } from '@/stores';
import { FONT_ASSETS } from '@/theme';

import { AppearanceProvider } from './AppearanceProvider';
import { PrivacyCover } from './PrivacyCover';

/** Until the disclaimer is accepted, no other route exists, so no deep link can reach one. */
function RootNavigator() {
  const isAccepted = useSetting('disclaimerAccepted');
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isAccepted}>
        <Stack.Screen name="(app)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!isAccepted}>
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
    </Stack>
  );
}

function RootContent() {
  const { host } = useServices();
  const status = useDataState((state) => state.status);
  // When a font fails to load, the system's font takes its place.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) host.hideSplashScreen();
  }, [host, isLoading]);

  if (isLoading) return <LoadingState />;
  return status === 'unreadable' ? <RecoveryScreen /> : <RootNavigator />;
}

function ThemedRoot() {
  return (
    <AppearanceProvider themeSetting={useSetting('theme')} languageCode={useSetting('language')}>
      <ToastHost>
        <OverlayHost>
          <RootContent />
        </OverlayHost>
      </ToastHost>
      <PrivacyCover />
    </AppearanceProvider>
  );
}

export function RootLayout() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StoresProvider>
          <ThemedRoot />
        </StoresProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
