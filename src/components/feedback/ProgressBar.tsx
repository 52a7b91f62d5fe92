import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useMotion } from '@/hooks/useMotion';
import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/design/colors';

type ProgressBarProps = {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  /** The spoken equivalent, such as "Immediate Actions, 2 of 4". */
  label: string;
  color?: ColorToken;
};

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const motion = useMotion();

  const percent = Math.min(fraction, 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, motion) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="h-2 overflow-hidden rounded-full bg-surfaceMuted"
    >
      <Animated.View
        testID="progress-fill"
        style={[{ height: '100%', borderRadius: 4, backgroundColor: palette[color] }, widthStyle]}
      />
    </View>
  );
}
