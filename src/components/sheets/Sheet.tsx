import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetProps = SheetPanelProps & {
  isOpen: boolean;
  /** Called once the sheet is off the screen. Android never calls it. */
  onDismiss?(): void;
};

/** A bottom sheet. Mount it inside the current screen, or iOS may show it under a modal. */
export function Sheet({ isOpen, onDismiss, ...panelProps }: SheetProps): ReactNode {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      {/* The sheet covers the window, whose insets differ from those of an iOS modal screen. */}
      <SafeAreaProvider>
        <SheetPanel {...panelProps} />
      </SafeAreaProvider>
    </Modal>
  );
}
