import { useContext } from 'react';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { PlatformContext } from '@/providers/PlatformContext';

/** Works without the database, so the 988 sheet and the error screen can use it. */
export function usePlatform(): PlatformAdapters {
  const platform = useContext(PlatformContext);
  if (!platform) throw new Error('usePlatform was called outside PlatformContext');
  return platform;
}
