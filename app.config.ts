import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

export default function getAppConfig(): ExpoConfig {
  return {
    name: 'Rosemary',
    slug: 'rosemary',
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    ios: { supportsTablet: true },
    extra: { shareApiUrl: process.env.SHARE_API_URL },
  };
}
