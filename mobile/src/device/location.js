import Geolocation from '@react-native-community/geolocation';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const positionOf = (fix) => fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };

// From cold, satellites can take this long.
const SATELLITES_MS = 45_000;

// expo-location asks Google Play services for positions, and most Android phones in China have none.
function androidFixes(options) {
  Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });
  return [true, false].map(
    (enableHighAccuracy) =>
      new Promise((resolve, reject) =>
        Geolocation.getCurrentPosition(resolve, reject, { ...options, enableHighAccuracy }),
      ),
  );
}

// Satellites fail indoors and the network provider is missing on some phones, so the first to answer wins.
const android = {
  recent: (maxAgeMs) => Promise.any(androidFixes({ maximumAge: maxAgeMs, timeout: 200 })),
  fresh(onPrecise) {
    const [satellites, network] = androidFixes({ maximumAge: 5000, timeout: SATELLITES_MS });
    satellites.then(
      (fix) => onPrecise(positionOf(fix)),
      () => {},
    );
    return Promise.any([satellites, network]);
  },
};

const ios = {
  recent: (maxAgeMs) => Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }),
  fresh: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
};

const fixes = Platform.OS === 'android' ? android : ios;

/** Positions are WGS-84. A permission is `granted`, `denied` or `undetermined`. */
export const location = {
  async permission() {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" as denied.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  /** The last position the phone knew, or null. */
  recent: (maxAgeMs) => fixes.recent(maxAgeMs).then(positionOf, () => null),
  /** The first position to be had. `onPrecise` may be given a better one, before that or long after. */
  fresh: (onPrecise) => fixes.fresh(onPrecise).then(positionOf),
};
