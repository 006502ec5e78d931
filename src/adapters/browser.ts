import { openBrowserAsync } from 'expo-web-browser';

import type { Browser } from '@/services';

export const browser: Browser = {
  // Resolves when the browser opens on Android, and when it closes on iOS.
  async openPage(url) {
    await openBrowserAsync(url, { showTitle: true });
  },
};
