import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import { useMotion } from '@/hooks/useMotion';
import { usePalette } from '@/hooks/usePalette';

const SIZE = 100;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type CompletionRingProps = {
  percent: number;
};

export function CompletionRing({ percent }: CompletionRingProps): ReactNode {
  const palette = usePalette();
  const motion = useMotion();

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percent / 100), motion),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Checklist, ${percent}% complete`}
      className="items-center justify-center"
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={palette.surfaceMuted} />
        <AnimatedCircle
          {...CIRCLE}
          animatedProps={arcProps}
          stroke={percent === 0 ? 'none' : palette.primary}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1.15} className="absolute">
        {percent}%
      </AppText>
    </View>
  );
}
