import { useMemo } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

/** Checks once for each `uri`, so a screen keeps its content while it closes after a delete. */
export function useIsFileMissing(uri: string): boolean {
  const { files } = usePlatform();
  return useMemo(() => files.getSizeBytes(uri) === null, [files, uri]);
}
