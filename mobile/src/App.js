import { Bitter_700Bold } from '@expo-google-fonts/bitter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from './hooks/useDevice';
import { useStartUp } from './hooks/useStartUp';
import { Navigation } from './navigation/Navigation';
import { persistOptions, queryClient } from './queryClient';
import { AgeGate } from './screens/account/AgeGate';
import { usePreferences } from './state/preferences';
import { DISPLAY_FACE, useScheme } from './theme';

/** `device` is everything that only a phone can do: see device/index.js. */
export function App({ device, apiUrl }) {
  const [fontsLoaded, fontError] = useFonts({ [DISPLAY_FACE]: Bitter_700Bold, ...Ionicons.font });
  const ready = useStartUp(device, apiUrl) && Boolean(fontsLoaded || fontError);
  const ofAge = usePreferences((preferences) => preferences.ofAge);
  const scheme = useScheme();

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {ofAge ? <Navigation /> : <AgeGate />}
          </PersistQueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
