import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScreenScroll } from '@/hooks/useScreenScroll';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Leaves room above the keyboard for the error under the focused field. */
const KEYBOARD_CLEARANCE = 64;

type ScrollScreenProps = ScreenFrameProps & {
  children: ReactNode;
};

/** A screen of fixed content, such as a form. It keeps the focused field above the keyboard. */
export function ScrollScreen({ children, ...frameProps }: ScrollScreenProps): ReactNode {
  const { isScrolled, scrollProps } = useScreenScroll(frameProps.floatingButton !== undefined);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_CLEARANCE}>
        <View className="grow gap-4">{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
