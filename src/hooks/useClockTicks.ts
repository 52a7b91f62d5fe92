import { useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';

import { clockTickCountAtom } from '@/atoms/clock';

import { useForegroundListener } from './useForegroundListener';

const TICK_INTERVAL_MS = 30_000;

/** Keeps `nowAtom` current, so due chips and the next step follow the time. */
export function useClockTicks(): void {
  const setTickCount = useSetAtom(clockTickCountAtom);
  const advanceClock = useCallback(() => setTickCount((count) => count + 1), [setTickCount]);

  useForegroundListener(advanceClock);

  useEffect(() => {
    const interval = setInterval(advanceClock, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [advanceClock]);
}
