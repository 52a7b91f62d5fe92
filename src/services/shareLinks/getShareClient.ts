import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { createShareClient, type ShareClient } from './shareClient';

/** Returns null when the build has no share server address. */
export function getShareClient({ config, http, network }: PlatformAdapters): ShareClient | null {
  if (config.shareApiUrl === null) return null;
  return createShareClient({ baseUrl: config.shareApiUrl, http, network });
}
