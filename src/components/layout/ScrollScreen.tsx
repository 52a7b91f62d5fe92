import { useAtomValue } from 'jotai';
import { type ReactNode, useCallback, useRef } from 'react';
import { type HostInstance, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { isMotionReducedAtom } from '@/atoms/motion';
import { useScreenScroll } from '@/hooks/useScreenScroll';
import { ScrollIntoViewContext } from '@/providers/ScrollIntoViewContext';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Leaves room above the keyboard for the error under the focused field. */
const KEYBOARD_CLEARANCE = 64;
/** Leaves room for the label above a field that is scrolled into view. */
const LABEL_CLEARANCE = 64;
/** A taller field is scrolled to its last `MAX_FIELD_HEIGHT` points, so that its error shows. */
const MAX_FIELD_HEIGHT = 280;

type ScrollScreenProps = ScreenFrameProps & {
  children: ReactNode;
};

/** A screen of fixed content, such as a form. It keeps the focused field above the keyboard. */
export function ScrollScreen({ children, ...frameProps }: ScrollScreenProps): ReactNode {
  const { isScrolled, scrollProps } = useScreenScroll(frameProps.floatingButton !== undefined);
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback(
    (field: HostInstance) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offsetY = top + Math.max(height - MAX_FIELD_HEIGHT, 0) - LABEL_CLEARANCE;
        scrollViewRef.current?.scrollTo({ y: Math.max(offsetY, 0), animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
      >
        <View ref={contentRef} className="grow gap-4">
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
