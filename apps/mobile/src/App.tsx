import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Features } from './features/createFeatures';
import { AppContext } from './hooks';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface AppProps {
  services: Services;
  features: Features;
}

export function App({ services, features }: AppProps): ReactElement | null {
  const context = useMemo(() => ({ services, features }), [services, features]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void features.restoration.then(() => setIsRestored(true));
  }, [features]);

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [services, isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <I18nextProvider i18n={features.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <RootNavigator />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
