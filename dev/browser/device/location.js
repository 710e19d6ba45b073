import { useSwitches } from '../switches';

const SHANGHAI = { lat: 31.2206, lng: 121.4562 };

const mode = () => useSwitches.getState().location;

const browserAllows = async () =>
  mode() === 'browser' && (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';

async function permission() {
  if (await browserAllows()) return 'granted';
  if (mode() === 'denied') return 'denied';
  return useSwitches.getState().locationAsked ? 'granted' : 'undetermined';
}

export const location = {
  permission,
  askPermission() {
    useSwitches.setState({ locationAsked: true });
    return permission();
  },
  isSwitchedOn: async () => mode() !== 'off',
  recent: async () => null,
  async fresh() {
    if (mode() === 'hang') return new Promise(() => {});
    if (!(await browserAllows())) return SHANGHAI;
    const { coords } = await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
