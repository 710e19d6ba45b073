import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '../api';
import { i18n } from '../i18n';
import { loadKeptStores } from '../state/keptStore';
import { usePreferences } from '../state/preferences';
import { keepSessionIn, restoreSession } from '../state/session';

/** Connects the app to the server and the device. True once what the phone had stored is loaded. */
export function useStartUp(device, apiUrl) {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    api.defaults.baseURL = apiUrl.replace(/\/$/, '');
    Promise.all([restoreSession(device.secureStore), loadKeptStores()]).then(() => setLoaded(true));
    const stopKeeping = keepSessionIn(device.secureStore);
    const stopWatching = device.connectivity.watch(`${api.defaults.baseURL}/health`, (online) =>
      onlineManager.setOnline(online),
    );
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      stopKeeping();
      stopWatching();
      foreground.remove();
    };
  }, [device, apiUrl]);

  const chosen = usePreferences((preferences) => preferences.language);
  const [{ languageCode }] = useLocales();
  const language = (chosen === 'system' ? languageCode : chosen) === 'zh' ? 'zh' : 'en';
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return loaded;
}
