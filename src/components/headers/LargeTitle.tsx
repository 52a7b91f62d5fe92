import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useMotion } from '@/hooks/useMotion';
import { usePalette } from '@/hooks/usePalette';
import { BAR_MAX_FONT_SCALE, TEXT_VARIANTS } from '@/lib/design/typography';

import { HeaderTitle } from './HeaderTitle';

const { fontFamily, fontSize: EXPANDED_FONT_SIZE } = TEXT_VARIANTS.display;
const SCROLLED_FONT_SIZE = 22;

/** About the number of characters that fit beside two header buttons at the expanded size. */
const MAX_TITLE_LENGTH = 12;

type LargeTitleProps = {
  title: string;
  isScrolled: boolean;
};

/** The title of a tab, which shrinks on scroll. One that would not fit is always small. */
export function LargeTitle({ title, isScrolled }: LargeTitleProps): ReactNode {
  const palette = usePalette();
  const motion = useMotion();
  const isCompact = useIsCompactLayout();

  const sizeStyle = useAnimatedStyle(() => ({
    fontSize: withTiming(isScrolled ? SCROLLED_FONT_SIZE : EXPANDED_FONT_SIZE, motion),
  }));

  if (isCompact || title.length > MAX_TITLE_LENGTH) return <HeaderTitle title={title} />;

  return (
    <Animated.Text
      role="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={[{ flex: 1, fontFamily, color: palette.text }, sizeStyle]}
    >
      {title}
    </Animated.Text>
  );
}
