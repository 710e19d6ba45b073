import { useSwitches } from '../switches';
import { camera } from './camera';
import { contacts } from './contacts';
import { links } from './links';
import { location } from './location';
import { MomentPicker } from './MomentPicker';
import { photos } from './photos';

const secureStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

const connectivity = {
  watch(reachabilityUrl, listener) {
    const tell = () => listener(navigator.onLine && useSwitches.getState().network === 'online');
    const watching = new AbortController();
    for (const event of ['online', 'offline']) window.addEventListener(event, tell, { signal: watching.signal });
    watching.signal.onabort = useSwitches.subscribe(tell);
    tell();
    return () => watching.abort();
  },
};

/** Escape plays Android's back button. */
const backButton = {
  take(onPress) {
    const listener = ({ key }) => key === 'Escape' && onPress();
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  },
};

/** The browser's stand-ins for mobile/src/device. */
export const device = {
  backButton,
  camera,
  connectivity,
  contacts,
  haptics: { tick() {} },
  links,
  location,
  MomentPicker,
  photos,
  secureStore,
};
