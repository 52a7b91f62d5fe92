import { useState } from 'react';
import { Keyboard } from 'react-native';

type SheetState = {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
};

/** The open state of a sheet or picker. Opening hides the keyboard, which would cover it. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return { isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
