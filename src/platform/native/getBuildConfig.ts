import Constants from 'expo-constants';

import { parseShareApiUrl } from '@/lib/shareLinks/parseShareApiUrl';

import type { BuildConfig } from '../PlatformAdapters';

export function getBuildConfig(): BuildConfig {
  const { expoConfig } = Constants;
  return {
    appVersion: expoConfig?.version ?? 'unknown',
    shareApiUrl: parseShareApiUrl(expoConfig?.extra?.shareApiUrl ?? '', { allowsHttp: __DEV__ }),
  };
}
