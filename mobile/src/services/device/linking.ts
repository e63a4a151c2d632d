import { Linking } from 'react-native';

import type { LinkingService } from '../linking';

export const deviceLinking: LinkingService = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
