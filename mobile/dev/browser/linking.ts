import type { LinkingService } from '@/services/linking';

// Read at load, before the router replaces it.
const launchUrl = window.location.href;

export const browserLinking: LinkingService = {
  openUrl: async (url) => void window.open(url),
  async openSettings() {},
  subscribe(listener) {
    listener(launchUrl);
    return () => {};
  },
};
