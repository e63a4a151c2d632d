import { Linking } from 'react-native';

import type { LinkingService } from '../linking';

export const deviceLinking: LinkingService = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url !== null && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
