import { App } from '@hopward/mobile/src/App';
import { registerRootComponent } from 'expo';
import { Desk } from './Desk';
import { device } from './device';

// Tests build the app once and give each page its own server.
const apiUrl = window.HOPWARD_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

const isDesktop = window.top === window && window.innerWidth >= 760;

registerRootComponent(function Hopward() {
  return isDesktop ? <Desk apiUrl={apiUrl} /> : <App device={device} apiUrl={apiUrl} />;
});
