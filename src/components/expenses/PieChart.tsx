import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORIES } from '@/lib/expenses/categories';
import type { ChartSlice } from '@/lib/money/getChartData';

const SIZE = 128;
const RING_WIDTH = 36;
const CENTER = SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 1.5;
const MIN_ARC_LENGTH = 0.5;

type PieChartProps = {
  slices: ChartSlice[];
};

/** Each slice is one dash of a thick circular stroke. The legend carries the figures. */
export function PieChart({ slices }: PieChartProps): ReactNode {
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  return (
    <View accessible role="img" aria-label="Pie chart of spending by category">
      <Svg width={SIZE} height={SIZE}>
        {slices.map(({ category, startFraction, endFraction }) => (
          <Circle
            key={category}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={CATEGORIES[category].color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[
              Math.max((endFraction - startFraction) * CIRCUMFERENCE - gap, MIN_ARC_LENGTH),
              CIRCUMFERENCE,
            ]}
            transform={`rotate(${startFraction * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
    </View>
  );
}
