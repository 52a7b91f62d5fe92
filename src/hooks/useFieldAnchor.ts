import { type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ScrollIntoViewContext } from '@/providers/ScrollIntoViewContext';

/**
 * A form focuses its first invalid field through `fieldRef`. For a field with no text input, this
 * scrolls to the view that has the returned ref instead.
 */
export function useFieldAnchor(fieldRef: RefCallBack): RefObject<View | null> {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const anchorRef = useRef<View>(null);

  useImperativeHandle(fieldRef, () => ({
    async focus() {
      // The scroll view restores its offset while the keyboard closes, so that must finish first.
      await KeyboardController.dismiss();
      if (anchorRef.current) scrollIntoView(anchorRef.current);
    },
  }));

  return anchorRef;
}
