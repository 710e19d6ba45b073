import { Linking, Platform } from 'react-native';

export const links = {
  platform: Platform.OS,
  canOpen: (url) => Linking.canOpenURL(url).catch(() => false),
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
