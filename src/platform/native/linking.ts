import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { Linking } from '../system';

export const linking: Linking = {
  canOpenUrl: (url) => canOpenURL(url).catch(() => false),
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
};
