import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { device } from './src/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and bundle the app again.");

preventAutoHideAsync();

registerRootComponent(function Hopward() {
  return <App device={device} apiUrl={apiUrl} />;
});
