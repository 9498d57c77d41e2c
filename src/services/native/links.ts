import * as Linking from 'expo-linking';

import type { Links } from '../Links';

export function createNativeLinks(): Links {
  return {
    getInitialUrl: Linking.getInitialURL,
    subscribe: (listener) => {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openAppSettings: Linking.openSettings,
  };
}
