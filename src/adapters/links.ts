import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/services';

export const links: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
