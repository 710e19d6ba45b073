import Geolocation from '@react-native-community/geolocation';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const positionOf = (fix) => fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };

// expo-location asks Google Play services for positions, and most Android phones in China have none.
function androidFix(options) {
  Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });
  const from = (enableHighAccuracy) =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, { ...options, enableHighAccuracy }),
    );
  // Satellites fail indoors and the network provider is missing on some phones, so the first to answer wins.
  return Promise.any([from(true), from(false)]);
}

const android = {
  recent: (maxAgeMs) => androidFix({ maximumAge: maxAgeMs, timeout: 200 }),
  fresh: (timeoutMs) => androidFix({ maximumAge: 5000, timeout: timeoutMs }),
};

const ios = {
  recent: (maxAgeMs) => Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }),
  fresh: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
};

const fixes = Platform.OS === 'android' ? android : ios;

/** Positions are WGS-84. A permission is `granted`, `denied` or `undetermined`. */
export const location = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  /** The last position the phone knew, or null. */
  recent: (maxAgeMs) => fixes.recent(maxAgeMs).then(positionOf, () => null),
  fresh: (timeoutMs) => fixes.fresh(timeoutMs).then(positionOf),
};
