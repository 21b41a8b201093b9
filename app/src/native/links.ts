import { Linking } from 'react-native';
import type { Links } from '../types/device.type';

export const androidLinks: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
