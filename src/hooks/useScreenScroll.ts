import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FLOATING_BUTTON_CLEARANCE = 72;

type ScreenScroll = {
  isScrolled: boolean;
  scrollProps: ScrollViewProps;
};

/** Returns the bottom safe area, or zero inside a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTab ? 0 : insets.bottom;
}

/** Returns the props that a screen's scroll view or list shares, and whether it has scrolled. */
export function useScreenScroll(hasFloatingButton: boolean): ScreenScroll {
  const bottomInset = useBottomInset();

  const [isScrolled, setIsScrolled] = useState(false);

  const paddingBottom = bottomInset + 16 + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  return {
    isScrolled,
    scrollProps: {
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 50,
      contentContainerStyle: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 10, paddingBottom },
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 16),
    },
  };
}
