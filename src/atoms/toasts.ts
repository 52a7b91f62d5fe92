import { atom, type SetStateAction } from 'jotai';

import { activePlanIdAtom } from './plan';

export type Toast = {
  id: string;
  message: string;
  onUndo?: () => void;
};

/** Holds a new, empty list each time the active plan changes. */
const toastListAtom = atom((get) => {
  get(activePlanIdAtom);
  return atom<Toast[]>([]);
});

/** A plan switch discards the toasts, so that no Undo writes to a plan that is not shown. */
export const toastsAtom = atom(
  (get) => get(get(toastListAtom)),
  (get, set, update: SetStateAction<Toast[]>) => set(get(toastListAtom), update),
);

export const dismissToastAtom = atom(null, (_get, set, toastId: string) => {
  set(toastsAtom, (toasts) => toasts.filter((toast) => toast.id !== toastId));
});
