import { atom } from 'jotai';

export type Toast = {
  id: string;
  message: string;
  onUndo?: () => void;
};

export const toastsAtom = atom<Toast[]>([]);

export const dismissToastAtom = atom(null, (_get, set, toastId: string) => {
  set(toastsAtom, (toasts) => toasts.filter((toast) => toast.id !== toastId));
});
