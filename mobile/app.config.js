const { withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

// A phone says that an app is installed only when its scheme is declared here.
const MAPS_SCHEMES = {
  ios: ['iosamap', 'baidumap', 'qqmap', 'maps', 'comgooglemaps'],
  android: ['amapuri', 'baidumap', 'qqmap', 'google.navigation'],
};

const withMapsQueries = (config) =>
  withAndroidManifest(config, (mod) => {
    const intent = MAPS_SCHEMES.android.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    (mod.modResults.manifest.queries ??= []).push({ intent });
    return mod;
  });

const cameraPermission = 'Hopward uses the camera to read the barcode on a beer.';

module.exports = {
  name: 'Hopward',
  slug: 'hopward',
  scheme: 'hopward',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'zh-Hans': './assets/zh-Hans.json' },
  ios: {
    bundleIdentifier: 'com.hopward.app',
    infoPlist: { LSApplicationQueriesSchemes: MAPS_SCHEMES.ios, CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.hopward.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#171B28' },
    blockedPermissions: ['android.permission.WRITE_CONTACTS', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    withMapsQueries,
    'expo-font',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: '#FBF8F2', dark: { backgroundColor: '#0D0F16' } },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Hopward uses your location to find the nearest places that are still open.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but the App Store refuses a build that links Core Motion without it.
        motionUsagePermission: 'Hopward does not read motion data. Its location library refers to it.',
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Hopward adds the photos you choose to reviews, posts and chats.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission: 'Hopward finds friends among your contacts. Numbers are hashed on this phone and not kept.',
      },
    ],
  ],
};
