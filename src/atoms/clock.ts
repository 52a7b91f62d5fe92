import { atom } from 'jotai';

import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { Instant } from '@/lib/types/common';

import { serviceContextAtom } from './database';

/** `useClockTicks` increments it, which makes `nowAtom` read the clock again. */
export const clockTickCountAtom = atom(0);

export const nowAtom = atom<Instant>((get) => {
  get(clockTickCountAtom);
  return get(serviceContextAtom).platform.clock.getNow().toISOString();
});

export const todayAtom = atom((get) => toCalendarDate(get(nowAtom)));
